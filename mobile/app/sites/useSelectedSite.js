import { useNavigation, useRoute } from '@react-navigation/native';

import { createUserStore } from '../../stores/createUserStore';
import { useSites } from './queries';

const useLastSiteStore = createUserStore('lastSite', () => ({ siteId: null }));

export function setLastSiteId(siteId) {
  useLastSiteStore.setState({ siteId });
}

/** The selected site is the route's `siteId`, else the one that was selected last, else the first. */
export function useSelectedSite() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const query = useSites();
  const lastSiteId = useLastSiteStore((state) => state.siteId);
  const sites = query.data ?? [];
  const findSite = (siteId) => sites.find(({ id }) => id === siteId);

  function selectSite(siteId) {
    setLastSiteId(siteId);
    navigation.replaceParams({ siteId });
  }

  return { query, sites, site: findSite(params?.siteId) ?? findSite(lastSiteId) ?? sites[0], selectSite };
}
