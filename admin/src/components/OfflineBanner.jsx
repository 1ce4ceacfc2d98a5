import { onlineManager } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import { useSyncExternalStore } from 'react';

export default function OfflineBanner() {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  if (isOnline) return null;
  return (
    <p role="alert" className="flex items-center gap-2 bg-warning-soft px-6 py-2 text-meta text-warning">
      <CloudOff size={16} className="shrink-0" />
      <strong className="font-semibold">You’re offline.</strong>
      This page may be out of date, and decisions cannot be saved.
    </p>
  );
}
