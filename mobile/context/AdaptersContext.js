import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {typeof import('../adapters').default} The adapters that the entry point passed to `App`. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
