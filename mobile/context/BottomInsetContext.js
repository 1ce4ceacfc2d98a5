import { createContext, useContext } from 'react';

export const BottomInsetContext = createContext(0);

/** Returns the safe-area inset that a `Screen` body must clear: 0 above a footer or the tab bar. */
export function useBottomInset() {
  return useContext(BottomInsetContext);
}
