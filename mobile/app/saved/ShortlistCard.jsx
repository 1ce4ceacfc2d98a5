import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import OnlineButton from '../../components/OnlineButton';
import Rating from '../../components/Rating';
import UserRow from '../../components/UserRow';
import { joinDetails } from '../../utils/text';
import { useCatalog } from '../catalog/queries';
import MessageIconButton from '../chat/MessageIconButton';
import ShortlistButton from './ShortlistButton';
import ShortlistNote from './ShortlistNote';

/** @param {{crew: import('../../services/api/schema').ShortlistedCrew}} props */
export default function ShortlistCard({ crew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRoleLabel } = useCatalog();
  const params = { userId: crew.id };

  return (
    <Card style={styles.card}>
      <UserRow
        user={crew}
        avatarSize={48}
        subtitle={joinDetails(getRoleLabel(crew.roles[0]), crew.location.name)}
        trailing={<Rating average={crew.ratingAvg} count={crew.ratingCount} />}
        onPress={() => navigation.navigate('PublicProfile', params)}
        style={styles.user}
      />
      <ShortlistNote crew={crew} note={crew.note} />
      <View style={styles.actions}>
        <OnlineButton
          size="small"
          label={t('profiles.sendOffer')}
          onPress={() => navigation.navigate('OfferComposer', params)}
          style={styles.offerButton}
        />
        <MessageIconButton user={crew} />
        <ShortlistButton variant="secondary" crew={crew} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 14 },
  user: { marginVertical: -10 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  offerButton: { flex: 1 },
});
