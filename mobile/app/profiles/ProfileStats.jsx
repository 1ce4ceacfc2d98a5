import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Stat from '../../components/Stat';

/** @param {{profile: import('../../services/api/schema').PublicProfile}} props */
export default function ProfileStats({ profile }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, completedJobCount, completedHireCount, experienceYears } = profile;
  const isMainlyEmployer = completedHireCount > completedJobCount;
  const contractCount = isMainlyEmployer ? completedHireCount : completedJobCount;

  return (
    <View style={styles.row}>
      <Stat
        icon={ratingCount > 0 ? <Icon name="star" size={18} color="star" /> : null}
        value={ratingAvg?.toFixed(1)}
        label={t('profiles.stats.reviews', { count: ratingCount })}
      />
      <Divider vertical />
      <Stat
        value={contractCount}
        label={t(isMainlyEmployer ? 'profiles.stats.hires' : 'profiles.stats.jobs', {
          count: contractCount ?? 0,
        })}
      />
      <Divider vertical />
      <Stat
        value={experienceYears === null ? null : t('profiles.stats.years', { count: experienceYears })}
        label={t('profiles.stats.experience')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
