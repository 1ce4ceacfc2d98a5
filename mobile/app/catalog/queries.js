import { useQuery } from '@tanstack/react-query';

import { fetchCatalog } from '../../services/api/catalog';

function findByCode(entries, code) {
  return entries.find((entry) => entry.code === code);
}

function addLookups(catalog) {
  return {
    ...catalog,
    getLicense: (code) => findByCode(catalog.licenses, code),
    getPort: (code) => findByCode(catalog.ports, code),
    getRoleLabel: (code) => findByCode(catalog.roles, code)?.label ?? code,
    getLicenseLabel: (code) => findByCode(catalog.licenses, code)?.label ?? code,
    getFullLicenseLabel(code) {
      const license = findByCode(catalog.licenses, code);
      return license?.fullLabel ?? license?.label ?? code;
    },
  };
}

/** The catalog changes only with a server release, so it is fetched once per app start. */
export function useCatalogQuery() {
  return useQuery({ queryKey: ['catalog'], queryFn: fetchCatalog, select: addLookups, staleTime: Infinity });
}

/** Returns the catalog's lists and their look-ups by code. It is loaded before any signed-in screen renders. */
export function useCatalog() {
  return useCatalogQuery().data;
}
