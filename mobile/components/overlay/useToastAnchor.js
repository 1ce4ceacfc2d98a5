import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';

import { OverlayContext } from '../../context/OverlayContext';

/**
 * Positions toasts at the bottom of the focused screen's body.
 *
 * @param {number} bottomInset The part of the body that the home bar covers.
 * @returns {Function} The `onLayout` handler of the body.
 */
export function useToastAnchor(bottomInset) {
  const { setToastAnchorY } = useContext(OverlayContext);
  const isFocused = useIsFocused();
  const anchorYRef = useRef(null);

  useEffect(() => {
    if (isFocused) setToastAnchorY(anchorYRef.current);
  }, [isFocused, setToastAnchorY]);

  return function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height === 0) return;
    anchorYRef.current = layout.y + layout.height - bottomInset;
    if (isFocused) setToastAnchorY(anchorYRef.current);
  };
}
