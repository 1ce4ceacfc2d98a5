import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { OptionSheet } from '../../components/form';
import { getSiteIcon } from './formatting';
import { useSelectedSite } from './useSelectedSite';

/** @param {{visible: boolean, onClose: () => void}} props */
export default function SitePickerSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sites, site: selectedSite, selectSite } = useSelectedSite();
  return (
    <OptionSheet
      visible={visible}
      onClose={onClose}
      title={t('sites.yourSites')}
      options={sites.map((site) => ({ value: site.id, label: site.name, icon: getSiteIcon(site) }))}
      value={selectedSite?.id}
      onChange={selectSite}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('sites.editor.newTitle')}
          onPress={() => navigation.navigate('NewSite')}
        />
      }
    />
  );
}
