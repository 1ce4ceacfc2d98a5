import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import {
  applyServerErrors,
  createMessage,
  FormError,
  longTextRule,
  TextField,
  useFormDraft,
  useValidatedForm,
} from '../../../components/form';
import Header from '../../../components/Header';
import OnlineButton from '../../../components/OnlineButton';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import { MAX_LONG_TEXT_LENGTH } from '../../../config/limits';
import { useCreatePost } from '../mutations';
import AudienceField from './AudienceField';
import PhotoField from './PhotoField';

const schema = object({
  photo: mixed().nullable(),
  text: longTextRule.when('photo', {
    is: null,
    then: (rule) => rule.required(createMessage('feed.composer.textRequired')),
  }),
});

/** Route params: `{communityId?}`. */
export default function NewPostScreen({ navigation, route }) {
  const communityId = route.params?.communityId ?? null;
  const { t } = useTranslation();
  const [clientId] = useState(() => randomUUID());
  const [uploadProgress, setUploadProgress] = useState(null);
  const createPost = useCreatePost(setUploadProgress);
  const form = useValidatedForm(schema, { communityId, text: '', photo: null });
  const { control, formState } = form;
  const clearDraft = useFormDraft(`post.${communityId ?? 'network'}`, form);

  const handlePost = form.handleSubmit(async (details) => {
    setUploadProgress(details.photo ? 0 : null);
    try {
      await createPost.mutateAsync({ ...details, clientId });
      clearDraft();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setUploadProgress(null);
      applyServerErrors(form, error, { file: 'photo' });
    }
  });

  const footer = (
    <>
      <FormError control={control} />
      {uploadProgress === null ? null : (
        <ProgressBar progress={uploadProgress} label={t('feed.composer.uploading')} />
      )}
      <OnlineButton
        label={t('feed.composer.submit')}
        offlineMessage={t('feed.composer.offlineToast')}
        loading={formState.isSubmitting}
        onPress={handlePost}
      />
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={<Header leading="close" title={t('feed.composer.title')} />}
      offlineDetail={t('feed.composer.offline')}
      footer={footer}
    >
      <AudienceField control={control} />
      <TextField
        multiline
        control={control}
        name="text"
        label={t('feed.composer.text')}
        placeholder={t('feed.composer.placeholder')}
        limit={MAX_LONG_TEXT_LENGTH}
      />
      <PhotoField control={control} disabled={formState.isSubmitting} />
    </Screen>
  );
}
