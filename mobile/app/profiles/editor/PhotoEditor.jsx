import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Text from '../../../components/Text';
import { useCurrentUser } from '../../auth/queries';
import PhotoButtons from '../PhotoButtons';
import { useSetProfilePhoto } from '../queries';

/** The profile photo, which is saved as soon as it is chosen. */
export default function PhotoEditor() {
  const { t } = useTranslation();
  const { id, profile } = useCurrentUser();
  const setPhoto = useSetProfilePhoto();

  return (
    <View style={styles.row}>
      <Avatar user={{ id, ...profile }} size={80} showOnline={false} />
      <View style={styles.content}>
        <PhotoButtons isSquare hasPhoto={Boolean(profile.photoUrl)} mutation={setPhoto} />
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
});
