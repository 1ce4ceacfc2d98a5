import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useCurrentUserQuery } from '../auth/queries';
import CompletenessCard from './CompletenessCard';
import ProfileHero from './ProfileHero';
import ProfileLinks from './ProfileLinks';
import ProfileSections from './ProfileSections';
import ProfileSectionsSkeleton from './ProfileSectionsSkeleton';
import { usePublicProfile } from './queries';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: user, refetch: refetchUser } = useCurrentUserQuery();
  const publicQuery = usePublicProfile(user.id);
  const { data: publicProfile, refetch: refetchPublicProfile } = publicQuery;

  const refreshProfile = useCallback(
    () =>
      Promise.all([refetchUser({ cancelRefetch: false }), refetchPublicProfile({ cancelRefetch: false })]),
    [refetchUser, refetchPublicProfile],
  );
  // The tab stays mounted while contracts and reviews change its figures.
  useFocusEffect(
    useCallback(() => {
      refreshProfile();
    }, [refreshProfile]),
  );

  const editButton = (
    <Button
      round
      variant="secondary"
      size="small"
      icon="create-outline"
      label={t('common.edit')}
      aria-label={t('profiles.editor.title')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
  return (
    <Screen
      scroll
      header={<Header tone="navy" leading="menu" title={t('profiles.title')} actions={editButton} />}
      onRefresh={refreshProfile}
    >
      <ProfileHero profile={{ ...publicProfile, ...user.profile, id: user.id }} />
      <CompletenessCard missingFields={user.profile.missingFields} />
      <ProfileLinks freeRanges={publicProfile?.freeRanges} />
      <QueryView query={publicQuery} skeleton={<ProfileSectionsSkeleton />}>
        {(profile) => <ProfileSections profile={profile} />}
      </QueryView>
    </Screen>
  );
}
