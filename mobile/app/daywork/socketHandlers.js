import { invalidateJobQueries } from '../jobs/queries';

export default { 'application:update': invalidateJobQueries };
