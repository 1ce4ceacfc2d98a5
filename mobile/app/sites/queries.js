import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import * as sitesApi from '../../services/api/sites';
import { UNCACHED_OPTIONS } from '../../services/queryClient';
import { getServerNow } from '../../services/serverClock';
import { usePagedQuery } from '../../services/usePagedQuery';
import { useIsOnline } from '../../stores/connectivity';

export const SITE_LIST_KEY = ['sites', 'list'];

function getVisitorKey(siteId, visitorId) {
  return ['sites', siteId, 'visitor', visitorId];
}

export function useSites() {
  return useQuery({ queryKey: SITE_LIST_KEY, queryFn: sitesApi.fetchSites });
}

export function useOperators(siteId) {
  return usePagedQuery({
    queryKey: ['sites', siteId, 'operators'],
    fetchPage: (cursor) => sitesApi.fetchOperators(siteId, { cursor }),
  });
}

export function useOperatorCandidates(siteId, query) {
  return usePagedQuery({
    queryKey: ['sites', siteId, 'operatorCandidates', query],
    fetchPage: (cursor) => sitesApi.fetchOperatorCandidates(siteId, { query, cursor }),
    enabled: query !== '',
    ...UNCACHED_OPTIONS,
  });
}

/** Only the unfiltered directory is kept for offline use. */
export function useVisitors(siteId, filters) {
  const isOnline = useIsOnline();
  const activeEntries = Object.entries(filters).filter(([, value]) => value);
  const params = Object.fromEntries(activeEntries);
  return usePagedQuery({
    queryKey: ['sites', siteId, 'visitors', params],
    fetchPage: (cursor) => sitesApi.fetchVisitors(siteId, { ...params, cursor }),
    placeholderData: isOnline ? keepPreviousData : undefined,
    ...(activeEntries.length > 0 && UNCACHED_OPTIONS),
  });
}

export function useVisitorFilterOptions(siteId) {
  return useQuery({
    queryKey: ['sites', siteId, 'filterOptions'],
    queryFn: () => sitesApi.fetchVisitorFilterOptions(siteId),
  });
}

export function useVisitor(siteId, visitorId) {
  return useQuery({
    queryKey: getVisitorKey(siteId, visitorId),
    queryFn: () => sitesApi.fetchVisitor(siteId, visitorId),
    enabled: Boolean(visitorId),
    meta: { persist: false },
  });
}

/** Returns a function that lets `useVisitor` render a listed visitor before its own request ends. */
export function useCacheVisitor() {
  const queryClient = useQueryClient();
  return (visitor) => queryClient.setQueryData(getVisitorKey(visitor.siteId, visitor.id), visitor);
}

export function useExpectedVisitors(site) {
  return useQuery({
    queryKey: ['sites', site.id, 'expectedVisitors', site.organization?.id],
    queryFn: () => sitesApi.fetchExpectedVisitors(site.id),
    enabled: site.organization !== null,
  });
}

/** The query loads every page, because an offline roll call needs the whole list. */
export function getOpenCheckInsOptions(siteId) {
  return {
    queryKey: ['sites', siteId, 'openCheckIns'],
    queryFn: async () => ({
      items: await sitesApi.fetchOpenCheckIns(siteId),
      updatedAt: getServerNow().toISOString(),
    }),
  };
}

export function useOpenCheckIns(siteId) {
  return useQuery(getOpenCheckInsOptions(siteId));
}

export function useCheckInLog(siteId, range) {
  return usePagedQuery({
    queryKey: ['sites', siteId, 'log', range],
    fetchPage: (cursor) => sitesApi.fetchCheckIns(siteId, { ...range, cursor }),
  });
}

export function useCheckInDetail(siteId, checkInId) {
  return useQuery({
    queryKey: ['sites', siteId, 'checkIn', checkInId],
    queryFn: () => sitesApi.fetchCheckIn(siteId, checkInId),
  });
}
