import { useQuery } from '@tanstack/react-query';
import { formatCode } from '../utils/format';
import { apiClient } from './client';

const EMPTY_CATALOG = { roles: [], licenses: [], currencies: [] };

function findLabel(entries, code) {
  const entry = entries.find((candidate) => candidate.code === code);
  return entry?.fullLabel ?? entry?.label ?? formatCode(code);
}

export function useCatalog() {
  const { data: catalog = EMPTY_CATALOG } = useQuery({
    queryKey: ['catalog'],
    queryFn: () => apiClient.get('/catalog'),
    staleTime: 'static',
  });
  return {
    currencies: catalog.currencies,
    licenses: catalog.licenses,
    getLicenseLabel: (code) => findLabel(catalog.licenses, code),
    getRoleLabel: (code) => findLabel(catalog.roles, code),
  };
}
