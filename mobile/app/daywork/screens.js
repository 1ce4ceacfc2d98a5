import UrgentDayworkScreen from './UrgentDayworkScreen';
import UrgentResponsesScreen from './UrgentResponsesScreen';

export default { UrgentDaywork: UrgentDayworkScreen, UrgentResponses: UrgentResponsesScreen };
