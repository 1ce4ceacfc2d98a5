import JobHistoryScreen from './JobHistoryScreen';
import ReviewPromptScreen from './ReviewPromptScreen';
import ReviewsScreen from './ReviewsScreen';

export default { ReviewPrompt: ReviewPromptScreen, Reviews: ReviewsScreen, JobHistory: JobHistoryScreen };
