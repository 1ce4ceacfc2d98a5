import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Button from '../../components/Button';
import {
  applyServerErrors,
  createMessage,
  createTextRule,
  FormError,
  shortTextRule,
  TextField,
  useDiscardGuard,
  useValidatedForm,
} from '../../components/form';
import Header from '../../components/Header';
import Illustration from '../../components/Illustration';
import Note from '../../components/Note';
import Screen from '../../components/Screen';
import { createStyles } from '../../context/ThemeContext';
import { useSaveCommunity } from './queries';

const MAX_DESCRIPTION_LENGTH = 300;

const schema = object({
  name: shortTextRule.required(createMessage('communities.editor.nameRequired')),
  description: createTextRule(MAX_DESCRIPTION_LENGTH),
});

/**
 * Edits `community`, or creates a community when it is undefined.
 *
 * @param {{community?: import('../../services/api/schema').CommunityDetail}} props
 */
export default function CommunityEditor({ community }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const saveCommunity = useSaveCommunity(community?.id);
  const form = useValidatedForm(schema, {
    name: community?.name ?? '',
    description: community?.description ?? '',
  });
  const { control, formState } = form;
  const disableGuard = useDiscardGuard(formState.isDirty);

  const handleSave = form.handleSubmit(async (details) => {
    try {
      const { id: communityId } = await saveCommunity.mutateAsync(details);
      disableGuard();
      navigation.popTo('Community', { communityId });
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <>
      <FormError control={control} />
      <Button
        label={t(community ? 'communities.editor.save' : 'communities.editor.create')}
        loading={formState.isSubmitting}
        onPress={handleSave}
      />
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={
        <Header
          leading="close"
          title={t(community ? 'communities.editor.editTitle' : 'communities.editor.newTitle')}
        />
      }
      footer={footer}
    >
      {community ? null : <Illustration name="hero-sail" contentPosition="bottom" style={styles.art} />}
      <TextField
        control={control}
        name="name"
        label={t('communities.editor.name')}
        placeholder={t('communities.editor.namePlaceholder')}
        autoCapitalize="words"
      />
      <TextField
        optional
        multiline
        control={control}
        name="description"
        label={t('communities.editor.description')}
        placeholder={t('communities.editor.descriptionPlaceholder')}
        limit={MAX_DESCRIPTION_LENGTH}
      />
      <Note tone="primary" icon="earth-outline">
        {t('communities.editor.note')}
      </Note>
    </Screen>
  );
}

const useStyles = createStyles(({ radii }) => ({ art: { aspectRatio: 2.2, borderRadius: radii.card } }));
