import applications from '../applications/screens';
import chat from '../chat/screens';
import communities from '../communities/screens';
import contracts from '../contracts/screens';
import credentials from '../credentials/screens';
import crew from '../crew/screens';
import cv from '../cv/screens';
import daywork from '../daywork/screens';
import feed from '../feed/screens';
import jobs from '../jobs/screens';
import moderation from '../moderation/screens';
import network from '../network/screens';
import notifications from '../notifications/screens';
import organizations from '../organizations/screens';
import profiles from '../profiles/screens';
import reviews from '../reviews/screens';
import rewards from '../rewards/screens';
import saved from '../saved/screens';
import settings from '../settings/screens';
import sites from '../sites/screens';
import wallet from '../wallet/screens';

export { default as signedOutScreens } from '../auth/screens';
export { default as onboardingScreens } from '../onboarding/screens';

/** Maps each route name of an onboarded user to its component. */
export const signedInScreens = {
  ...applications,
  ...chat,
  ...communities,
  ...contracts,
  ...credentials,
  ...crew,
  ...cv,
  ...daywork,
  ...feed,
  ...jobs,
  ...moderation,
  ...network,
  ...notifications,
  ...organizations,
  ...profiles,
  ...reviews,
  ...rewards,
  ...saved,
  ...settings,
  ...sites,
  ...wallet,
};
