import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import {
  applyServerErrors,
  createTextRule,
  FormError,
  TextField,
  useGuardedClose,
  useValidatedForm,
} from '../../components/form';
import QueryView from '../../components/QueryView';
import Sheet from '../../components/Sheet';
import SkeletonRow from '../../components/SkeletonRow';
import { useConfirm } from '../../context/OverlayContext';
import { getFirstName } from '../../utils/names';
import { useRemoveFromShortlist, useShortlistNote, useUpdateShortlistNote } from './queries';

const MAX_NOTE_LENGTH = 500;
const noteSchema = object({ note: createTextRule(MAX_NOTE_LENGTH) });

/**
 * Edits the note on a shortlisted user, or removes the user. Mount it to open it.
 *
 * @param {{crew: import('../../services/api/schema').UserSummary, onClose: () => void}} props
 */
export default function ShortlistNoteSheet({ crew, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useShortlistNote(crew.id);
  const updateNote = useUpdateShortlistNote(crew.id);
  const removeFromShortlist = useRemoveFromShortlist();
  const form = useValidatedForm(noteSchema, { note: '' });
  const { control, reset, formState } = form;
  const { isDirty, isSubmitting } = formState;
  const name = getFirstName(crew.name);

  useEffect(() => {
    if (query.data) reset(query.data, { keepDirtyValues: true });
  }, [query.data, reset]);

  const handleSave = form.handleSubmit((details) =>
    updateNote.mutateAsync(details).then(onClose, (error) => applyServerErrors(form, error)),
  );

  const handleClose = useGuardedClose(isDirty, onClose);

  async function handleRemove() {
    const question = {
      title: t('saved.shortlist.removeTitle', { name }),
      message: t('saved.shortlist.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    };
    if (form.getValues('note') && !(await confirm(question))) return;
    removeFromShortlist.mutate(crew.id, { onSuccess: onClose });
  }

  const footer = query.data ? (
    <>
      <FormError control={control} />
      <ButtonRow>
        <Button
          variant="destructive"
          label={t('common.remove')}
          loading={removeFromShortlist.isPending}
          onPress={handleRemove}
        />
        <Button label={t('common.save')} loading={isSubmitting} onPress={handleSave} />
      </ButtonRow>
    </>
  ) : null;

  return (
    <Sheet visible onClose={handleClose} title={t('saved.shortlist.sheetTitle', { name })} footer={footer}>
      <QueryView query={query} skeleton={<SkeletonRow />}>
        {() => (
          <TextField
            optional
            multiline
            control={control}
            name="note"
            label={t('saved.shortlist.note')}
            placeholder={t('saved.shortlist.notePlaceholder')}
            hint={t('saved.shortlist.privacy')}
            limit={MAX_NOTE_LENGTH}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
