import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Header from '../../components/Header';
import Note from '../../components/Note';
import Pill from '../../components/Pill';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import TextButton from '../../components/TextButton';
import UserRow from '../../components/UserRow';
import { useConfirm } from '../../context/OverlayContext';
import { useUserId } from '../../stores/session';
import { useCatalog } from '../catalog/queries';
import AddOperatorSheet from './AddOperatorSheet';
import { useRemoveOperator } from './mutations';
import { useOperators } from './queries';

/** @param {{site: import('../../services/api/schema').SiteDetail, navigation: object}} props */
export default function SiteOperatorsScreen({ site, navigation }) {
  const { t } = useTranslation();
  const { getRoleLabel } = useCatalog();
  const confirm = useConfirm();
  const viewerId = useUserId();
  const query = useOperators(site.id);
  const removeOperator = useRemoveOperator(site.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwner = site.ownerId === viewerId;

  async function handleRemove({ id, name }) {
    const isConfirmed = await confirm({
      title: t('sites.operators.removeTitle', { name }),
      message: t('sites.operators.removeMessage', { site: site.name }),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) removeOperator.mutate(id);
  }

  async function handleLeave() {
    const isConfirmed = await confirm({
      title: t('sites.operators.leaveTitle', { site: site.name }),
      message: t('sites.operators.leaveMessage'),
      confirmLabel: t('sites.operators.leave'),
      destructive: true,
    });
    if (isConfirmed) removeOperator.mutate(viewerId, { onSuccess: () => navigation.goBack() });
  }

  function renderAction(user) {
    if (user.id === site.ownerId) return <Pill tone="primary" label={t('sites.operators.owner')} />;
    if (!isOwner) return null;
    return (
      <TextButton
        color="danger"
        label={t('common.remove')}
        aria-label={t('common.removeItem', { label: user.name })}
        onPress={() => handleRemove(user)}
      />
    );
  }

  const footer = isOwner ? (
    <Button icon="person-add-outline" label={t('sites.operators.add')} onPress={() => setIsSheetOpen(true)} />
  ) : (
    <Button
      variant="destructive"
      label={t('sites.operators.leave')}
      loading={removeOperator.isPending}
      onPress={handleLeave}
    />
  );

  return (
    <Screen background="surface" header={<Header title={t('sites.operators.title')} />} footer={footer}>
      <QueryList
        variant="rows"
        query={query}
        header={
          <Note icon="information-circle">{t('sites.operators.explanation', { site: site.name })}</Note>
        }
        renderItem={({ item: user }) => (
          <UserRow user={user} subtitle={getRoleLabel(user.roles[0])} action={renderAction(user)} />
        )}
      />
      {isSheetOpen ? <AddOperatorSheet siteId={site.id} onClose={() => setIsSheetOpen(false)} /> : null}
    </Screen>
  );
}
