import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import UserName from '../../components/UserName';
import { useCatalog } from '../catalog/queries';
import { useChangeConnection } from './queries';

export const CARD_WIDTH = 156;
const MAX_WIDTH_SCALE = 1.6;

/** @param {{user: import('../../services/api/schema').SuggestedUser}} props */
export default function SuggestionCard({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRoleLabel } = useCatalog();
  const changeConnection = useChangeConnection(user.id);
  const width = CARD_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_WIDTH_SCALE);

  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
        style={styles.profile}
      >
        <Avatar user={user} size={56} />
        <UserName user={user} variant="label" style={styles.name} />
        <Text variant="meta" color="textSecondary" numberOfLines={1}>
          {getRoleLabel(user.roles[0])}
        </Text>
        <Text variant="caption" color="textTertiary" align="center">
          {t(`network.suggestions.reasons.${user.reason}`)}
        </Text>
      </Touchable>
      <Button
        size="small"
        variant="secondary"
        icon="person-add-outline"
        label={t('network.statuses.none')}
        aria-label={t('network.connectWith', { name: user.name })}
        loading={changeConnection.isPending}
        onPress={() => changeConnection.mutate('request')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 10, paddingTop: 14 },
  profile: { flexGrow: 1, alignItems: 'center', gap: 1 },
  name: { marginTop: 8 },
});
