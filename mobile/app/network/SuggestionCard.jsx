import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import UserName from '../../components/UserName';
import { useCatalog } from '../catalog/queries';
import { useChangeConnection } from './queries';

/** @param {{user: import('../../services/api/schema').SuggestedUser}} props */
export default function SuggestionCard({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRoleLabel } = useCatalog();
  const changeConnection = useChangeConnection(user.id);

  return (
    <Card style={styles.card}>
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
  card: { width: 156, gap: 10, padding: 10, paddingTop: 14 },
  profile: { flexGrow: 1, alignItems: 'center', gap: 1 },
  name: { marginTop: 8 },
});
