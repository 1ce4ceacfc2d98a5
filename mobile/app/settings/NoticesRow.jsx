import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import Skeleton from '../../components/Skeleton';
import Switch from '../../components/Switch';
import TextButton from '../../components/TextButton';
import { useCurrentUser } from '../auth/queries';
import { useAccountSettings, useUpdateAccountSettings } from './queries';

export default function NoticesRow() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const query = useAccountSettings();
  const updateSettings = useUpdateAccountSettings();
  const settings = updateSettings.isPending ? updateSettings.variables : query.data;
  const title = t(email ? 'settings.preferences.emailNotices' : 'settings.preferences.textNotices');

  function renderControl() {
    if (query.isLoadingError) return <TextButton label={t('common.retry')} onPress={() => query.refetch()} />;
    if (!settings) return <Skeleton width={50} height={30} radius={15} />;
    return (
      <Switch
        label={title}
        value={settings.emailNotices}
        onValueChange={(emailNotices) => updateSettings.mutate({ emailNotices })}
      />
    );
  }

  return (
    <ListRow
      icon="notifications-outline"
      title={title}
      subtitle={t(query.isLoadingError ? 'common.loadFailed' : 'settings.preferences.noticesHint')}
      action={renderControl()}
    />
  );
}
