import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { usePickPhoto } from '../../utils/usePickPhoto';

/**
 * Adds, changes or removes a photo that is saved at once.
 *
 * @param {object} props
 * @param {boolean} props.hasPhoto
 * @param {import('@tanstack/react-query').UseMutationResult} props.mutation Takes a picked file, or null.
 * @param {boolean} [props.isSquare]
 */
export default function PhotoButtons({ hasPhoto, mutation, isSquare = false }) {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto(mutation.mutate, { isSquare });

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        size="small"
        icon={hasPhoto ? undefined : 'image-outline'}
        label={t(hasPhoto ? 'profiles.photo.change' : 'profiles.photo.add')}
        loading={mutation.isPending}
        onPress={pickPhoto}
        style={styles.pickButton}
      />
      {hasPhoto ? (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('profiles.photo.remove')}
          disabled={mutation.isPending}
          onPress={() => mutation.mutate(null)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  pickButton: { flexShrink: 1 },
});
