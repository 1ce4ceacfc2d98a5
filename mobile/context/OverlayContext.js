import { createContext, useContext, useEffect } from 'react';

export const OverlayContext = createContext(null);

/** @returns {(message: string, options?: {tone?: 'info'|'success'|'error'}) => void} */
export function useToast() {
  return useContext(OverlayContext).showToast;
}

/**
 * Shows `banner` above the toast while the caller is mounted.
 *
 * @param {React.ReactNode} banner
 */
export function useBanner(banner) {
  const { setBanner } = useContext(OverlayContext);

  useEffect(() => {
    setBanner(banner);
    return () => setBanner(null);
  }, [banner, setBanner]);
}

/**
 * Returns a function that opens a dialog and resolves to whether the user confirmed.
 *
 * @returns {(options: {title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *   destructive?: boolean}) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(OverlayContext).requestConfirmation;
}

/**
 * Blocks the app behind the root spinner while a payment call is pending.
 *
 * @param {boolean} isPending
 * @param {string} label
 */
export function usePaymentSpinner(isPending, label) {
  const { setSpinnerLabel } = useContext(OverlayContext);

  useEffect(() => {
    if (!isPending) return undefined;
    setSpinnerLabel(label);
    return () => setSpinnerLabel(null);
  }, [isPending, label, setSpinnerLabel]);
}
