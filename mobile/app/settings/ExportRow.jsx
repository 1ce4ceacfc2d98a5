import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import { useOnlineAction } from '../../utils/useOnlineAction';
import { useExportAccount } from './queries';

export default function ExportRow() {
  const { t } = useTranslation();
  const exportAccount = useExportAccount();
  const handlePress = useOnlineAction(() => exportAccount.mutate());
  return (
    <ListRow
      icon="download-outline"
      title={t('settings.export.title')}
      subtitle={t(exportAccount.isPending ? 'settings.export.pending' : 'settings.export.hint')}
      disabled={exportAccount.isPending}
      chevron
      onPress={handlePress}
    />
  );
}
