import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet';
import IconButton from '../../components/IconButton';
import SitePickerSheet from './SitePickerSheet';

const LINKS = [
  { routeName: 'RollCall', icon: 'checkbox-outline', labelKey: 'sites.rollCall.title' },
  { routeName: 'VisitorLog', icon: 'reader-outline', labelKey: 'sites.log.title' },
  { routeName: 'EditSite', icon: 'create-outline', labelKey: 'sites.editor.editTitle' },
  { routeName: 'SiteOperators', icon: 'people-outline', labelKey: 'sites.operators.title' },
];

/** @param {{site: import('../../services/api/schema').SiteDetail}} props */
export default function SiteMenu({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    ...LINKS.map(({ routeName, icon, labelKey }) => ({
      icon,
      label: t(labelKey),
      onPress: () => navigation.navigate(routeName, { siteId: site.id }),
    })),
    { icon: 'swap-horizontal-outline', label: t('sites.switchSite'), onPress: () => setOpenSheet('sites') },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('sites.menu')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet visible={openSheet === 'menu'} onClose={closeSheet} title={site.name} actions={actions} />
      <SitePickerSheet visible={openSheet === 'sites'} onClose={closeSheet} />
    </>
  );
}
