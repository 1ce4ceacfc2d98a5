import Celebrations from './Celebrations';
import StreakRecorder from './StreakRecorder';

export default [StreakRecorder, Celebrations];
