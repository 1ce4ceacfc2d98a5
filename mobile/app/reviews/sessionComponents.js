import ReviewPromptOpener from './ReviewPromptOpener';

export default [ReviewPromptOpener];
