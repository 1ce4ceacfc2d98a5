import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back action while `isEnabled`. The handler that was enabled last receives it. */
export function useAndroidBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
