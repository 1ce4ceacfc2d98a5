import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import Text from '../../components/Text';
import UserName from '../../components/UserName';
import { useIsLargeText } from '../../utils/useIsLargeText';
import { useCatalog } from '../catalog/queries';
import HeroBand from './HeroBand';
import ProfileStats from './ProfileStats';

const MIN_REGULAR_WINDOW_WIDTH = 375;

/** @param {{profile: import('../../services/api/schema').PublicProfile}} props */
export default function ProfileHero({ profile }) {
  const { t } = useTranslation();
  const { getRoleLabel } = useCatalog();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const isStacked = useIsLargeText();
  const headline = profile.headline || getRoleLabel(profile.roles[0]);
  const port = (profile.currentPort ?? profile.homePort).name;

  return (
    <HeroBand>
      <View style={[styles.identity, isStacked && styles.stackedIdentity]}>
        <Avatar user={profile} size={isNarrow ? 64 : 80} />
        <View style={isStacked ? null : styles.text}>
          <UserName
            role="heading"
            user={profile}
            variant={isNarrow ? 'title' : 'titleLarge'}
            numberOfLines={3}
          />
          <Text variant="bodySmall" color="textSecondary">
            {t('profiles.headlineAndPort', { headline, port })}
          </Text>
          <PillRow style={styles.pills}>
            <Pill tone="navy" label={t('profiles.levelAndXp', { level: profile.level, xp: profile.xp })} />
            {profile.availableNow ? <Pill label={t('profiles.availableNow')} /> : null}
          </PillRow>
        </View>
      </View>
      <ProfileStats profile={profile} />
    </HeroBand>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  stackedIdentity: { flexDirection: 'column', alignItems: 'stretch', gap: 8 },
  text: { flex: 1 },
  pills: { marginTop: 8 },
});
