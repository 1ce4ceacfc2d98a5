import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '../../config/limits';
import { createOrganization, fetchManagedOrganizations } from '../../services/api/organizations';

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
    meta: { showErrorToast: false },
  });
}
