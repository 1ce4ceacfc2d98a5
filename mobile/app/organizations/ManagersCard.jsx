import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import SectionHeader from '../../components/SectionHeader';
import { useConfirm } from '../../context/OverlayContext';
import { useUserId } from '../../stores/session';
import RecipientSheet from '../chat/RecipientSheet';
import ProfileRow from '../profiles/ProfileRow';
import { useAddManager, useRemoveManager } from './queries';

/** @param {{organization: import('../../services/api/schema').OrganizationDetail}} props */
export default function ManagersCard({ organization }) {
  const { id, ownerId, managers } = organization;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const viewerId = useUserId();
  const addManager = useAddManager(id);
  const removeManager = useRemoveManager(id);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('organizations.managers.add'), icon: 'add', onPress: () => setIsAdding(true) };

  function handleSelect(userId) {
    setIsAdding(false);
    addManager.mutate(userId);
  }

  async function handleRemove(manager) {
    const key = manager.id === viewerId ? 'leave' : 'remove';
    const isConfirmed = await confirm({
      title: t(`organizations.managers.${key}.title`, { name: manager.name }),
      message: t(`organizations.managers.${key}.message`, { name: organization.name }),
      confirmLabel: t(`organizations.managers.${key}.label`),
      destructive: true,
    });
    if (isConfirmed) removeManager.mutate(manager.id);
  }

  function renderRemoveButton(manager) {
    if (manager.id === ownerId || ![ownerId, manager.id].includes(viewerId)) return null;
    return (
      <IconButton
        icon="remove-circle-outline"
        color="danger"
        label={t('common.removeItem', { label: manager.name })}
        onPress={() => handleRemove(manager)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('organizations.managers.title')}
        action={viewerId === ownerId ? addAction : undefined}
      />
      {managers.map((manager) => (
        <ProfileRow
          key={manager.id}
          user={manager}
          detail={manager.id === ownerId ? t('organizations.managers.owner') : null}
          action={renderRemoveButton(manager)}
        />
      ))}
      {isAdding ? (
        <RecipientSheet title={addAction.label} onSelect={handleSelect} onClose={() => setIsAdding(false)} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
});
