import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../../components/form';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useToast } from '../../../context/OverlayContext';
import { createStyles } from '../../../context/ThemeContext';
import { usePickPhoto } from '../../../utils/usePickPhoto';

/** @param {{control: import('react-hook-form').Control, disabled: boolean}} props Its `photo` is a picked file or null. */
export default function PhotoField({ control, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const { field, fieldState } = useController({ control, name: 'photo' });
  const pickPhoto = usePickPhoto(field.onChange);

  // A draft's photo is in the cache directory, which the operating system can clear.
  function handleLoadError() {
    field.onChange(null);
    showToast(t('feed.composer.photoMissing'));
  }

  return (
    <Field optional label={t('feed.composer.photo')} error={fieldState.error?.message}>
      {field.value ? (
        <View>
          <Image
            source={{ uri: field.value.uri }}
            accessibilityLabel={t('feed.composer.photo')}
            cachePolicy="none"
            onError={handleLoadError}
            style={styles.preview}
          />
          <IconButton
            variant="floating"
            icon="close"
            label={t('feed.composer.removePhoto')}
            disabled={disabled}
            onPress={() => field.onChange(null)}
            style={styles.remove}
          />
        </View>
      ) : (
        <Touchable
          feedback="scale"
          aria-label={t('feed.composer.addPhoto')}
          disabled={disabled}
          onPress={pickPhoto}
          style={styles.placeholder}
        >
          <IconTile icon="image-outline" size={56} />
          <Text variant="headline" color="primaryText">
            {t('feed.composer.addPhoto')}
          </Text>
        </Touchable>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  placeholder: {
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  preview: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  remove: { position: 'absolute', top: 8, right: 8 },
}));
