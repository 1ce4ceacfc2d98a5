import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the `EmptyState` props of a wallet that has no contracts. */
export function useEmptyWallet(mode) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    art: 'empty-chest',
    title: t(`wallet.${mode}.emptyTitle`),
    message: t(`wallet.${mode}.emptyMessage`),
    action: {
      label: t(`wallet.${mode}.emptyAction`),
      icon: 'search',
      onPress: () => navigation.popTo('Tabs', { screen: mode === 'crew' ? 'Jobs' : 'Crew' }),
    },
  };
}
