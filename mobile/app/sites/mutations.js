import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/OverlayContext';
import * as sitesApi from '../../services/api/sites';
import { truncateFileNamePart } from '../../utils/fileNames';
import { SITE_LIST_KEY } from './queries';

const FORM_META = { showErrorToast: false };

/** Refetches after a refusal too, since its usual cause is a change by another operator. */
function useSiteMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['sites'] });
    },
    ...options,
  });
}

/** Creates a site when `siteId` is undefined. */
export function useSaveSite(siteId) {
  const queryClient = useQueryClient();
  return useSiteMutation(
    (details) => (siteId ? sitesApi.updateSite(siteId, details) : sitesApi.createSite(details)),
    {
      meta: FORM_META,
      onSuccess(savedSite) {
        queryClient.setQueryData(SITE_LIST_KEY, (sites = []) =>
          siteId ? sites.map((site) => (site.id === siteId ? savedSite : site)) : [...sites, savedSite],
        );
      },
    },
  );
}

export function useAddOperator(siteId) {
  return useSiteMutation((userId) => sitesApi.addOperator(siteId, userId));
}

export function useRemoveOperator(siteId) {
  return useSiteMutation((userId) => sitesApi.removeOperator(siteId, userId));
}

/** Creates a visitor when `visitorId` is undefined. */
export function useSaveVisitor(siteId, visitorId) {
  return useSiteMutation(
    (details) =>
      visitorId
        ? sitesApi.updateVisitor(siteId, visitorId, details)
        : sitesApi.createVisitor(siteId, details),
    { meta: FORM_META },
  );
}

export function useArchiveVisitor(siteId) {
  return useSiteMutation((visitorId) => sitesApi.archiveVisitor(siteId, visitorId));
}

export function useRestoreVisitor(siteId) {
  return useSiteMutation((visitorId) => sitesApi.restoreVisitor(siteId, visitorId));
}

export function useRegisterExpectedVisitor(siteId) {
  return useSiteMutation((contractId) => sitesApi.registerExpectedVisitor(siteId, contractId));
}

function useSuccessToast(messageKey) {
  const { t } = useTranslation();
  const showToast = useToast();
  return (checkIn) => {
    showToast(t(messageKey, { name: checkIn.visitorName }), { tone: 'success' });
  };
}

export function useCheckIn(siteId) {
  const onSuccess = useSuccessToast('sites.checkIn.checkedIn');
  return useSiteMutation((request) => sitesApi.checkInVisitor(siteId, request), {
    onSuccess,
    meta: { playHaptic: true },
  });
}

export function useCheckOut(siteId) {
  const onSuccess = useSuccessToast('sites.checkIn.checkedOut');
  return useSiteMutation((checkInId) => sitesApi.checkOutVisitor(siteId, checkInId), {
    onSuccess,
    meta: { playHaptic: true },
  });
}

export function useExportLog(site) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: (range) =>
      sharing.shareDownload({
        ...sitesApi.getLogDownloadRequest(site.id, range),
        fileName: t('sites.log.fileName', { site: truncateFileNamePart(site.name), ...range }),
        mimeType: 'text/csv',
      }),
  });
}
