import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import Note from '../../components/Note';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import SkeletonRowCard from '../../components/SkeletonRowCard';
import ExportRow from './ExportRow';
import { useDeleteAccount, useDeletionStatus } from './queries';
import { useConfirmDeletion } from './useConfirmDeletion';

const EFFECT_ICONS = { erased: 'trash-outline', closed: 'close-circle-outline', kept: 'receipt-outline' };
const SKELETON = (
  <>
    <Skeleton height={34} radius={8} />
    <SkeletonRowCard tile rowCount={3} />
  </>
);

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const statusQuery = useDeletionStatus();
  const deleteAccount = useDeleteAccount();

  async function handleDelete() {
    if (await confirmDeletion()) deleteAccount.mutate();
  }

  const footer = (
    <Button
      variant="destructive"
      label={t('settings.deletion.title')}
      disabled={statusQuery.data?.unsettledContractCount !== 0}
      loading={deleteAccount.isPending}
      onPress={handleDelete}
    />
  );
  return (
    <Screen scroll header={<Header title={t('settings.deletion.title')} />} footer={footer}>
      <QueryView query={statusQuery} skeleton={SKELETON}>
        {({ unsettledContractCount }) => (
          <>
            {unsettledContractCount > 0 ? (
              <Note
                role="alert"
                tone="warning"
                icon="lock-closed"
                action={{
                  label: t('settings.deletion.openWallet'),
                  onPress: () => navigation.navigate('Wallet'),
                }}
              >
                {t('settings.deletion.unsettled', { count: unsettledContractCount })}
              </Note>
            ) : (
              <Note tone="danger" icon="warning">
                {t('settings.deletion.irreversible')}
              </Note>
            )}
            <Card divided>
              {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
                <ListRow
                  key={effect}
                  icon={icon}
                  title={t(`settings.deletion.${effect}.title`)}
                  subtitle={t(`settings.deletion.${effect}.detail`)}
                />
              ))}
            </Card>
            <Card divided>
              <ExportRow />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
