import JobDetailScreen from './detail/JobDetailScreen';
import PostJobScreen from './form/PostJobScreen';
import JobsScreen from './JobsScreen';
import MyJobsScreen from './MyJobsScreen';

export default { Jobs: JobsScreen, JobDetail: JobDetailScreen, PostJob: PostJobScreen, MyJobs: MyJobsScreen };
