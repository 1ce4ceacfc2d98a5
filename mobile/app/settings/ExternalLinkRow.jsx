import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/OverlayContext';

/** @param {{url: string}} props Other props go to `ListRow`. */
export default function ExternalLinkRow({ url, ...rowProps }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const showToast = useToast();

  async function handlePress() {
    if (!(await links.openUrl(url))) showToast(t('settings.support.cannotOpen'), { tone: 'error' });
  }

  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} />}
      onPress={handlePress}
      {...rowProps}
    />
  );
}
