import { useSessionStore } from '../../stores/session';

// `idParam` is the route parameter that takes the subject's id. `areas` are the query keys that it invalidates.
const SUBJECTS = {
  applicants: {
    icon: 'people-outline',
    route: 'Applicants',
    idParam: 'jobId',
    areas: ['applications', 'jobs'],
  },
  community: { icon: 'earth-outline', route: 'Community', idParam: 'communityId', areas: ['communities'] },
  contract: { icon: 'document-text-outline', tone: 'navy', route: 'ContractDetail', idParam: 'contractId' },
  conversation: { icon: 'chatbubbles-outline', route: 'Chat', idParam: 'conversationId' },
  credentials: {
    icon: 'ribbon-outline',
    route: 'EditProfile',
    params: { tab: 'credentials' },
    areas: ['credentials', 'profiles', 'me'],
  },
  job: { icon: 'briefcase-outline', route: 'JobDetail', idParam: 'jobId', areas: ['applications', 'jobs'] },
  moderation: { icon: 'shield-checkmark-outline' },
  network: {
    icon: 'share-social-outline',
    route: 'Network',
    params: { tab: 'requests' },
    areas: ['network'],
  },
  organization: {
    icon: 'boat-outline',
    route: 'Organization',
    idParam: 'organizationId',
    areas: ['organizations'],
  },
  payout_account: { icon: 'wallet-outline', tone: 'success', route: 'PayoutAccount', areas: ['wallet'] },
  post: { icon: 'chatbox-ellipses-outline', route: 'Post', idParam: 'postId', areas: ['feed'] },
  profile: { icon: 'person-outline', route: 'PublicProfile', idParam: 'userId', areas: ['network', 'feed'] },
  reviews: {
    icon: 'star-outline',
    tone: 'warning',
    route: 'Reviews',
    idParam: 'userId',
    areas: ['reviews', 'me'],
  },
  rewards: { icon: 'trophy-outline', tone: 'warning', route: 'Rewards' },
  site: { icon: 'log-in-outline', route: 'CheckIn', idParam: 'siteId', areas: ['sites'] },
  urgent_job: {
    icon: 'flash-outline',
    tone: 'warning',
    route: 'JobDetail',
    idParam: 'jobId',
    areas: ['jobs'],
  },
  urgent_responses: { icon: 'flash-outline', tone: 'warning', route: 'UrgentResponses', idParam: 'jobId' },
};

/** A subject that a newer server introduced has no route. */
export function getSubject(code) {
  return { icon: 'notifications-outline', tone: 'primary', areas: [], ...SUBJECTS[code] };
}

/** Opens what a notification is about. A profile or reviews subject without an id is the viewer's own. */
export function openSubject(navigation, { subject, subjectId }) {
  const { route, idParam, params } = getSubject(subject);
  if (!route) return;
  navigation.navigate(
    route,
    idParam ? { [idParam]: subjectId ?? useSessionStore.getState().userId } : params,
  );
}
