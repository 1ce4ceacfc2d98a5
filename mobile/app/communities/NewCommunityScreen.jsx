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
import { useCreateCommunity } from './queries';

const MAX_DESCRIPTION_LENGTH = 300;

const schema = object({
  name: shortTextRule.required(createMessage('communities.new.nameRequired')),
  description: createTextRule(MAX_DESCRIPTION_LENGTH),
});

export default function NewCommunityScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const createCommunity = useCreateCommunity();
  const form = useValidatedForm(schema, { name: '', description: '' });
  const { control, formState } = form;
  const disableGuard = useDiscardGuard(formState.isDirty);

  const handleCreate = form.handleSubmit(async (details) => {
    try {
      const community = await createCommunity.mutateAsync(details);
      disableGuard();
      navigation.replace('Community', { communityId: community.id });
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('communities.new.submit')} loading={formState.isSubmitting} onPress={handleCreate} />
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={<Header leading="close" title={t('communities.new.title')} />}
      footer={footer}
    >
      <Illustration name="hero-sail" contentPosition="bottom" style={styles.art} />
      <TextField
        control={control}
        name="name"
        label={t('communities.new.name')}
        placeholder={t('communities.new.namePlaceholder')}
        autoCapitalize="words"
      />
      <TextField
        optional
        multiline
        control={control}
        name="description"
        label={t('communities.new.description')}
        placeholder={t('communities.new.descriptionPlaceholder')}
        limit={MAX_DESCRIPTION_LENGTH}
      />
      <Note tone="primary" icon="earth-outline">
        {t('communities.new.note')}
      </Note>
    </Screen>
  );
}

const useStyles = createStyles(({ radii }) => ({ art: { aspectRatio: 2.2, borderRadius: radii.card } }));
