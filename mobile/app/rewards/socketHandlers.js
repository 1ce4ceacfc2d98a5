import { invalidateRewards } from './queries';

export default { 'rewards:update': invalidateRewards };
