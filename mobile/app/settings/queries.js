import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import {
  deleteAccount,
  deleteDevice,
  fetchAccountSettings,
  fetchDeletionStatus,
  fetchDevices,
  getExportRequest,
  updateAccountSettings,
} from '../../services/api/account';
import { usePagedQuery } from '../../services/usePagedQuery';
import { endSession } from '../../stores/session';
import { getToday } from '../../utils/dates';

const SETTINGS_KEY = ['account', 'settings'];
const DEVICES_KEY = ['account', 'devices'];
const DELETION_STATUS_KEY = ['account', 'deletionStatus'];

export function useAccountSettings() {
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: fetchAccountSettings });
}

export function useUpdateAccountSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccountSettings,
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
  });
}

export function useDevices() {
  return usePagedQuery({ queryKey: DEVICES_KEY, fetchPage: fetchDevices });
}

export function useSignOutDevice() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteDevice,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}

export function useExportAccount() {
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: () =>
      sharing.shareDownload({
        ...getExportRequest(),
        fileName: `fairlead-data-${getToday()}.zip`,
        mimeType: 'application/zip',
      }),
  });
}

export function useDeletionStatus() {
  return useQuery({ queryKey: DELETION_STATUS_KEY, queryFn: fetchDeletionStatus, meta: { persist: false } });
}

export function useDeleteAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => endSession('account_deleted'),
    onError: () => queryClient.invalidateQueries({ queryKey: DELETION_STATUS_KEY }),
  });
}
