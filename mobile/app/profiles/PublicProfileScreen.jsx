import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useUserId } from '../../stores/session';
import { useOnlineAction } from '../../utils/useOnlineAction';
import { useCurrentUser } from '../auth/queries';
import ModerationMenu from '../moderation/ModerationMenu';
import ConnectButton from '../network/ConnectButton';
import ShortlistButton from '../saved/ShortlistButton';
import ShortlistSection from '../saved/ShortlistSection';
import OpenJobsSection from './OpenJobsSection';
import ProfileHero from './ProfileHero';
import ProfileHeroSkeleton from './ProfileHeroSkeleton';
import ProfileSections from './ProfileSections';
import ProfileSectionsSkeleton from './ProfileSectionsSkeleton';
import { usePublicProfile } from './queries';

export default function PublicProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = usePublicProfile(userId);
  const isOwn = userId === useUserId();
  const profile = query.data;
  const hasActions = Boolean(profile) && !isOwn;
  const canShortlist = useCurrentUser().mode === 'employer' && hasActions;
  const handleSendOffer = useOnlineAction(() => navigation.navigate('OfferComposer', { userId }));

  const actions = hasActions ? (
    <>
      <ConnectButton user={profile} />
      {canShortlist ? <ShortlistButton crew={profile} /> : null}
      <ModerationMenu targetType="profile" targetId={userId} author={profile} onBlocked={navigation.goBack} />
    </>
  ) : null;
  const footer = hasActions ? (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={t('profiles.message')}
        onPress={() => navigation.navigate('Chat', { userId })}
      />
      <Button label={t('profiles.sendOffer')} onPress={handleSendOffer} />
    </ButtonRow>
  ) : null;

  return (
    <Screen
      scroll
      header={<Header tone="navy" title={isOwn ? t('profiles.publicProfile') : null} actions={actions} />}
      onRefresh={query.refetch}
      footer={footer}
    >
      {query.isLoading ? <ProfileHeroSkeleton /> : null}
      <QueryView query={query} skeleton={<ProfileSectionsSkeleton />}>
        {() => (
          <>
            <ProfileHero profile={profile} />
            <ProfileSections profile={profile} />
            {canShortlist ? <ShortlistSection crew={profile} /> : null}
            <OpenJobsSection userId={userId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
