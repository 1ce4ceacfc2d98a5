import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import JobHistoryCard from '../reviews/JobHistoryCard';
import ReviewsCard from '../reviews/ReviewsCard';
import BadgesCard from '../rewards/BadgesCard';
import AboutCard from './AboutCard';
import EarlierVesselRow from './EarlierVesselRow';
import LicensesCard from './LicensesCard';
import ProfileSection from './ProfileSection';

/**
 * The cards that the Profile tab and the public profile share.
 *
 * @param {{profile: import('../../services/api/schema').PublicProfile}} props
 */
export default function ProfileSections({ profile }) {
  const { t } = useTranslation();
  return (
    <>
      <LicensesCard profile={profile} />
      <BadgesCard userId={profile.id} />
      <ReviewsCard userId={profile.id} ratingCount={profile.ratingCount} />
      <AboutCard profile={profile} />
      <JobHistoryCard userId={profile.id} />
      {profile.earlierVessels.length > 0 ? (
        <ProfileSection title={t('profiles.vessels.title')} detail={t('profiles.vessels.selfDeclared')}>
          <View style={styles.vessels}>
            {profile.earlierVessels.map((vessel, index) => (
              <EarlierVesselRow key={index} vessel={vessel} />
            ))}
          </View>
        </ProfileSection>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  vessels: { marginVertical: -8 },
});
