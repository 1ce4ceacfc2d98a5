import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { usePickPhoto } from '../../../utils/usePickPhoto';
import { useCurrentUser } from '../../auth/queries';
import { useSetProfilePhoto } from '../queries';

/** The profile photo, which is saved as soon as it is chosen. */
export default function PhotoEditor() {
  const { t } = useTranslation();
  const { id, profile } = useCurrentUser();
  const setPhoto = useSetProfilePhoto();
  const pickPhoto = usePickPhoto(setPhoto.mutate, { isSquare: true });

  return (
    <View style={styles.row}>
      <Avatar user={{ id, ...profile }} size={80} showOnline={false} />
      <View style={styles.content}>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            size="small"
            icon="camera-outline"
            label={t(profile.photoUrl ? 'profiles.photo.change' : 'profiles.photo.add')}
            loading={setPhoto.isPending}
            onPress={pickPhoto}
          />
          {profile.photoUrl ? (
            <TextButton
              color="danger"
              label={t('common.remove')}
              aria-label={t('profiles.photo.remove')}
              disabled={setPhoto.isPending}
              onPress={() => setPhoto.mutate(null)}
            />
          ) : null}
        </View>
        <Text variant="meta" color="textSecondary">
          {t('profiles.photo.hint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  content: { flex: 1, gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
