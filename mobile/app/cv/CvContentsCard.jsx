import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';

function listParts(profile) {
  const userParams = { userId: profile.id };
  return [
    { name: 'photo', icon: 'camera-outline', count: profile.photoUrl ? 1 : 0, target: ['EditProfile'] },
    {
      name: 'certificates',
      icon: 'shield-checkmark-outline',
      count: profile.verifiedLicenses.length,
      target: ['EditProfile', { tab: 'credentials' }],
    },
    {
      name: 'jobs',
      icon: 'briefcase-outline',
      count: profile.completedJobCount,
      target: ['JobHistory', userParams],
    },
    { name: 'vessels', icon: 'boat-outline', count: profile.earlierVessels.length, target: ['EditProfile'] },
    { name: 'reviews', icon: 'star-outline', count: profile.ratingCount, target: ['Reviews', userParams] },
  ];
}

/** @param {{profile: import('../../services/api/schema').PublicProfile}} props */
export default function CvContentsCard({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card divided>
      {listParts(profile).map(({ name, icon, count, target }) => (
        <ListRow
          key={name}
          chevron
          leading={<IconTile icon={icon} tone={count > 0 ? 'primary' : 'neutral'} />}
          title={t(`cv.contents.${name}.title`)}
          subtitle={t(`cv.contents.${name}.status`, { count })}
          onPress={() => navigation.navigate(...target)}
        />
      ))}
    </Card>
  );
}
