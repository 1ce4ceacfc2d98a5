import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import TabStrip from '../../components/TabStrip';

/** @param {{tab: 'all' | 'picks'}} props The screen's `tab` route parameter, which a press sets. */
export default function PickTabs({ tab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = [
    { value: 'all', label: t('recommendations.tabs.all') },
    { value: 'picks', label: t('recommendations.tabs.picks'), icon: 'sparkles' },
  ];
  return (
    <TabStrip options={options} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />
  );
}
