import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';

import { OverlayContext } from '../../context/OverlayContext';

/**
 * Positions toasts at the bottom of the focused screen's body.
 *
 * @param {number} bottomInset The part of the body that the home bar, floating buttons or keyboard cover.
 * @returns {Function} The `onLayout` handler of the body.
 */
export function useToastAnchor(bottomInset) {
  const { setToastAnchorY } = useContext(OverlayContext);
  const isFocused = useIsFocused();
  const bodyBottomRef = useRef(null);

  useEffect(() => {
    const bodyBottom = bodyBottomRef.current;
    if (isFocused) setToastAnchorY(bodyBottom === null ? null : bodyBottom - bottomInset);
  }, [bottomInset, isFocused, setToastAnchorY]);

  return function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height === 0) return;
    bodyBottomRef.current = layout.y + layout.height;
    if (isFocused) setToastAnchorY(bodyBottomRef.current - bottomInset);
  };
}
