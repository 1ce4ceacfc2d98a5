import CrewScreen from './CrewScreen';

export default { Crew: CrewScreen };
