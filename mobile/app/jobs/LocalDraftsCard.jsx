import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useConfirm } from '../../context/OverlayContext';
import { deleteLocalJobDraft } from '../../stores/localJobDrafts';

/** @param {{drafts: import('../../stores/localJobDrafts').LocalJobDraft[]}} props */
export default function LocalDraftsCard({ drafts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmDeletion(draftId, title) {
    const isConfirmed = await confirm({
      title: t('jobs.actions.delete.title'),
      message: t('jobs.actions.delete.message', { title }),
      confirmLabel: t('jobs.actions.delete.label'),
      destructive: true,
    });
    if (isConfirmed) deleteLocalJobDraft(draftId);
  }

  function renderRow({ id, values }) {
    const title = values.title.trim() || t('jobs.mine.untitled');
    return (
      <ListRow
        key={id}
        leading={<IconTile icon="create-outline" tone="warning" />}
        title={title}
        subtitle={t('jobs.mine.localDraft')}
        onPress={() => navigation.navigate('PostJob', { localDraftId: id })}
        action={
          <IconButton
            icon="trash-outline"
            label={t('jobs.mine.deleteDraft', { title })}
            onPress={() => confirmDeletion(id, title)}
          />
        }
      />
    );
  }

  return <Card divided>{drafts.map(renderRow)}</Card>;
}
