import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '../../config/limits';
import {
  addManager,
  createOrganization,
  fetchManagedOrganizations,
  fetchOrganization,
  fetchOrganizations,
  removeManager,
  setFollowing,
  setOrganizationPhoto,
  updateOrganization,
} from '../../services/api/organizations';
import { usePagedQuery } from '../../services/usePagedQuery';

const MANAGED_ORGANIZATIONS_KEY = ['organizations', 'managed'];

/** The vessels and companies that the user may name in a job or a site, as `{items}`. */
export function useManagedOrganizations() {
  return useQuery({
    queryKey: MANAGED_ORGANIZATIONS_KEY,
    queryFn: () => fetchManagedOrganizations({ limit: MAX_PAGE_SIZE }),
  });
}

export function useCreateOrganization() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createOrganization,
    onSuccess: (organization) => {
      queryClient.setQueryData(MANAGED_ORGANIZATIONS_KEY, (page) => ({
        ...page,
        items: [organization, ...(page?.items ?? [])],
      }));
      queryClient.invalidateQueries({ queryKey: ['organizations'] });
    },
    meta: { showErrorToast: false, playHaptic: true },
  });
}

/** @param {{query?: string, following?: boolean}} filters */
export function useOrganizations(filters) {
  return usePagedQuery({
    queryKey: ['organizations', 'list', filters],
    fetchPage: (cursor) => fetchOrganizations({ ...filters, cursor }),
    meta: { persist: !filters.query },
  });
}

export function useOrganization(organizationId) {
  return useQuery({
    queryKey: ['organizations', 'detail', organizationId],
    queryFn: () => fetchOrganization(organizationId),
  });
}

/** Jobs and the feed show an organization's name and photo, and a follow changes the feed's items. */
function useOrganizationMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: ['feed'] });
      queryClient.invalidateQueries({ queryKey: ['jobs'] });
      return queryClient.invalidateQueries({ queryKey: ['organizations'] });
    },
    ...options,
  });
}

export function useSetFollowing(organizationId) {
  return useOrganizationMutation((following) => setFollowing(organizationId, following));
}

export function useUpdateOrganization(organizationId) {
  return useOrganizationMutation((details) => updateOrganization(organizationId, details), {
    meta: { showErrorToast: false },
  });
}

export function useSetOrganizationPhoto(organizationId) {
  return useOrganizationMutation((file) => setOrganizationPhoto(organizationId, file));
}

export function useAddManager(organizationId) {
  return useOrganizationMutation((userId) => addManager(organizationId, userId));
}

export function useRemoveManager(organizationId) {
  return useOrganizationMutation((userId) => removeManager(organizationId, userId));
}
