import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Header from '../../components/Header';
import HeroCard from '../../components/HeroCard';
import ListRow from '../../components/ListRow';
import Note from '../../components/Note';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SkeletonRowCard from '../../components/SkeletonRowCard';
import Switch from '../../components/Switch';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/text';
import { useOnlineAction } from '../../utils/useOnlineAction';
import { useCurrentUser } from '../auth/queries';
import { usePublicProfile } from '../profiles/queries';
import CvContentsCard from './CvContentsCard';
import { useShareCv } from './queries';

export default function VerifiedCvScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const profileQuery = usePublicProfile(user.id);
  const [includesContact, setIncludesContact] = useState(true);
  const shareCv = useShareCv();
  const handleShare = useOnlineAction(() => shareCv.mutate({ includesContact }));

  return (
    <Screen
      scroll
      header={<Header title={t('cv.title')} />}
      onRefresh={profileQuery.refetch}
      footer={
        <Button
          icon="share-outline"
          label={t('cv.share')}
          loading={shareCv.isPending}
          onPress={handleShare}
        />
      }
    >
      <HeroCard style={styles.hero}>
        <Avatar user={{ id: user.id, name: user.profile.name, photoUrl: user.profile.photoUrl }} size={56} />
        <View style={styles.heroText}>
          <Text variant="headline">{t('cv.headline')}</Text>
          <Text variant="meta" color="textSecondary">
            {t('cv.intro')}
          </Text>
        </View>
      </HeroCard>
      <QueryView query={profileQuery} skeleton={<SkeletonRowCard tile rowCount={5} />}>
        {(profile) => <CvContentsCard profile={profile} />}
      </QueryView>
      <Card divided>
        <ListRow
          title={t('cv.includeContact')}
          subtitle={joinDetails(user.email, user.phone)}
          action={
            <Switch
              label={t('cv.includeContact')}
              value={includesContact}
              onValueChange={setIncludesContact}
            />
          }
        />
      </Card>
      <Note tone="neutral" icon="lock-closed-outline">
        {t('cv.privacy')}
      </Note>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  heroText: { flex: 1, gap: 2 },
});
