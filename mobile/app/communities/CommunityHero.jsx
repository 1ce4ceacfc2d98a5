import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import HeroCard from '../../components/HeroCard';
import MetaItem from '../../components/MetaItem';
import Text from '../../components/Text';
import CommunityTile from './CommunityTile';

/** @param {{community: import('../../services/api/schema').CommunityDetail}} props */
export default function CommunityHero({ community }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { communityId: community.id };
  const membersLabel = t('communities.memberCount', { count: community.memberCount });

  return (
    <HeroCard style={styles.card}>
      <View style={styles.title}>
        <CommunityTile community={community} />
        <Text role="heading" variant="title" style={styles.name}>
          {community.name}
        </Text>
      </View>
      {community.description ? <Text color="textSecondary">{community.description}</Text> : null}
      {community.joined ? (
        <ButtonRow>
          <Button
            size="small"
            variant="secondary"
            icon="people-outline"
            label={membersLabel}
            onPress={() => navigation.navigate('CommunityMembers', params)}
          />
          <Button
            size="small"
            icon="create-outline"
            label={t('feed.composer.title')}
            onPress={() => navigation.navigate('NewPost', params)}
          />
        </ButtonRow>
      ) : (
        <MetaItem icon="people-outline" label={membersLabel} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
