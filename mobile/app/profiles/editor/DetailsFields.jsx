import { useTranslation } from 'react-i18next';

import { LocationField, StepperField, TagsField, TextField } from '../../../components/form';
import { MAX_EXPERIENCE_YEARS, MAX_LONG_TEXT_LENGTH } from '../../../config/limits';
import { useCurrentUser } from '../../auth/queries';
import EarlierVesselsField from './EarlierVesselsField';
import PhotoEditor from './PhotoEditor';

/**
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {boolean} [props.isOnboarding] Shows only what completes a profile, and the licenses.
 */
export default function DetailsFields({ control, isOnboarding = false }) {
  const { t } = useTranslation();
  const { verified } = useCurrentUser().profile;
  return (
    <>
      <PhotoEditor />
      {isOnboarding ? null : (
        <TextField
          control={control}
          name="name"
          label={t('onboarding.name')}
          hint={verified ? t('profiles.editor.nameHint') : undefined}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <TextField
        control={control}
        name="headline"
        label={t('profiles.editor.headline')}
        placeholder={t('profiles.editor.headlinePlaceholder')}
      />
      <TagsField control={control} name="roles" kind="roles" label={t('profiles.editor.roles')} />
      <StepperField
        control={control}
        name="experienceYears"
        label={t('profiles.editor.experience')}
        max={MAX_EXPERIENCE_YEARS}
      />
      <TagsField
        control={control}
        name="licenseTags"
        kind="licenses"
        label={t('profiles.editor.licenses')}
        hint={t('profiles.editor.licensesHint')}
      />
      <TextField
        multiline
        control={control}
        name="bio"
        label={t('profiles.editor.bio')}
        placeholder={t('profiles.editor.bioPlaceholder')}
        limit={MAX_LONG_TEXT_LENGTH}
      />
      {isOnboarding ? null : (
        <>
          <LocationField control={control} name="homePort" label={t('onboarding.homePort')} />
          <LocationField
            optional
            control={control}
            name="currentPort"
            label={t('profiles.editor.currentPort')}
            placeholder={t('profiles.editor.currentPortPlaceholder')}
            hint={t('profiles.editor.currentPortHint')}
          />
          <EarlierVesselsField control={control} name="earlierVessels" label={t('profiles.vessels.title')} />
        </>
      )}
    </>
  );
}
