import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import ProfileSection from './ProfileSection';

const REQUIRED_FIELD_COUNT = 5;

/** @param {{missingFields: string[]}} props */
export default function CompletenessCard({ missingFields }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (missingFields.length === 0) return null;

  const count = REQUIRED_FIELD_COUNT - missingFields.length;
  return (
    <ProfileSection
      title={t('profiles.completeness.title')}
      detail={t('profiles.completeness.count', { count, total: REQUIRED_FIELD_COUNT })}
    >
      <ProgressBar progress={count / REQUIRED_FIELD_COUNT} label={t('profiles.completeness.title')} />
      <Text variant="meta" color="textSecondary">
        {t('profiles.completeness.reward')}
      </Text>
      <ChipRow>
        {missingFields.map((field) => (
          <Chip
            key={field}
            icon="add"
            label={t(`profiles.completeness.fields.${field}`)}
            onPress={() => navigation.navigate('EditProfile')}
          />
        ))}
      </ChipRow>
    </ProfileSection>
  );
}
