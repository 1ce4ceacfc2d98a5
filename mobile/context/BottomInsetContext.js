import { createContext, useContext } from 'react';

export const BottomInsetContext = createContext(0);

/** Returns the height that the home bar and the floating buttons cover at the bottom of a `Screen` body. */
export function useBottomInset() {
  return useContext(BottomInsetContext);
}
