import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import CommunityTile from './CommunityTile';
import { useSetMembership } from './queries';

/** @param {{community: import('../../services/api/schema').CommunityDetail}} props */
export default function CommunityCard({ community }) {
  const { id, name, description, memberCount, joined } = community;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setMembership = useSetMembership(id);

  const action = joined ? (
    <Pill tone="success" icon="checkmark-circle" label={t('communities.joined')} />
  ) : (
    <Button
      size="small"
      variant="secondary"
      icon="add"
      label={t('communities.join')}
      aria-label={t('communities.joinName', { name })}
      loading={setMembership.isPending}
      onPress={() => setMembership.mutate(true)}
    />
  );

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<CommunityTile community={community} />}
        title={
          <Text variant="headline" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
        }
        subtitle={t('communities.memberCount', { count: memberCount })}
        action={action}
        onPress={() => navigation.navigate('Community', { communityId: id })}
      />
      {description ? (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={3} style={styles.description}>
          {description}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  description: { marginBottom: 10 },
});
