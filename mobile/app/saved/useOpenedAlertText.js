import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Passes the `alertText` route parameter to `setText` once. The alert's other filters are in the store. */
export function useOpenedAlertText(setText) {
  const navigation = useNavigation();
  const alertText = useRoute().params?.alertText;

  useEffect(() => {
    if (alertText === undefined) return;
    setText(alertText);
    navigation.setParams({ alertText: undefined });
  }, [alertText, navigation, setText]);
}
