import { getOpenCheckInsOptions, SITE_LIST_KEY } from './queries';

function handleSiteUpdate(queryClient, { siteId }) {
  queryClient.invalidateQueries({ queryKey: SITE_LIST_KEY });
  queryClient.invalidateQueries({ queryKey: ['sites', siteId] });
  // The stored roll call list must stay current while no site screen is open.
  queryClient.prefetchQuery(getOpenCheckInsOptions(siteId));
}

export default { 'site:update': handleSiteUpdate };
