import OnboardingScreen from './OnboardingScreen';

export default { Onboarding: OnboardingScreen };
