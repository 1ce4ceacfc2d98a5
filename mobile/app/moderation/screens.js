import BlockedUsersScreen from './BlockedUsersScreen';
import ReportScreen from './ReportScreen';

export default { BlockedUsers: BlockedUsersScreen, Report: ReportScreen };
