import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers a new overlay briefly, so that the second tap of a double tap neither confirms nor dismisses it. */
export default function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
