import ApplicantsScreen from './ApplicantsScreen';
import MyApplicationsScreen from './MyApplicationsScreen';

export default { MyApplications: MyApplicationsScreen, Applicants: ApplicantsScreen };
