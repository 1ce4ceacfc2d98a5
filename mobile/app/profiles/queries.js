import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteProfilePhoto,
  fetchAvailability,
  fetchPublicProfile,
  updateAvailability,
  updateProfile,
  uploadProfilePhoto,
} from '../../services/api/profiles';
import { CURRENT_USER_KEY } from '../auth/queries';

const AVAILABILITY_KEY = ['profiles', 'availability'];
const PUBLIC_PROFILES_KEY = ['profiles', 'public'];
// A name change resubmits IDs. Ports, roles and licenses change distances, ranking and checklists.
const AFFECTED_KEYS = [PUBLIC_PROFILES_KEY, ['credentials'], ['jobs'], ['crew'], ['feed']];

export function usePublicProfile(userId) {
  return useQuery({ queryKey: [...PUBLIC_PROFILES_KEY, userId], queryFn: () => fetchPublicProfile(userId) });
}

export function useAvailability() {
  return useQuery({ queryKey: AVAILABILITY_KEY, queryFn: fetchAvailability });
}

export function useUpdateAvailability() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAvailability,
    // Each request replaces the whole list, so they are sent in order.
    scope: { id: 'availability' },
    onSuccess(availability) {
      queryClient.setQueryData(AVAILABILITY_KEY, availability);
      queryClient.invalidateQueries({ queryKey: PUBLIC_PROFILES_KEY });
      queryClient.invalidateQueries({ queryKey: ['jobs', 'picks'] });
    },
  });
}

function useProfileMutation(mutationFn, meta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    scope: { id: 'profile' },
    onSuccess(user) {
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      AFFECTED_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
  });
}

export function useUpdateProfile(meta) {
  return useProfileMutation(updateProfile, meta);
}

/** The mutation takes a picked file, or null to remove the photo. */
export function useSetProfilePhoto() {
  return useProfileMutation((file) => (file ? uploadProfilePhoto(file) : deleteProfilePhoto()));
}
