import { invalidateCredentials } from './queries';

export default {
  'notification:new': (queryClient, { subject }) => {
    if (subject === 'credentials') invalidateCredentials(queryClient);
  },
};
