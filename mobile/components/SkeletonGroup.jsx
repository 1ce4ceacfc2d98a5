import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 1000;

/**
 * Pulses the skeletons inside it and announces them as one loading indicator.
 *
 * @param {{style?: object, children: React.ReactNode}} props
 */
export default function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
