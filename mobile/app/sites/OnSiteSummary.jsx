import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import HeroCard from '../../components/HeroCard';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import CheckInAvatar from './CheckInAvatar';
import { useOpenCheckIns } from './queries';

const MAX_AVATAR_COUNT = 2;
const AVATAR_SIZE = 32;

/** @param {{site: import('../../services/api/schema').SiteDetail}} props */
export default function OnSiteSummary({ site }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data } = useOpenCheckIns(site.id);
  const checkIns = data?.items ?? [];
  const overnightCount = checkIns.filter((checkIn) => checkIn.overnight).length;

  return (
    <HeroCard
      waveHeight={40}
      onPress={() => navigation.navigate('OnSite', { siteId: site.id })}
      style={styles.card}
    >
      <View style={styles.text}>
        <Text variant="title">
          {t('sites.onSite.title')}{' '}
          <Text variant="title" color="accent">
            {data?.items.length}
          </Text>
        </Text>
        <Text variant="meta" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {joinDetails(
            site.name,
            overnightCount > 0 && t('sites.onSite.overnightCount', { count: overnightCount }),
          )}
        </Text>
      </View>
      <View aria-hidden style={styles.avatars}>
        {checkIns.slice(0, MAX_AVATAR_COUNT).map((checkIn) => (
          <View key={checkIn.id} style={styles.ring}>
            <CheckInAvatar checkIn={checkIn} size={AVATAR_SIZE} />
          </View>
        ))}
        {checkIns.length > MAX_AVATAR_COUNT ? (
          <View style={[styles.ring, styles.remainder]}>
            <Text variant="caption" weight="semibold" allowFontScaling={false}>
              {`+${checkIns.length - MAX_AVATAR_COUNT}`}
            </Text>
          </View>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} />
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 14, paddingRight: 10 },
  text: { flex: 1 },
  avatars: { flexDirection: 'row', paddingLeft: 6 },
  ring: { marginLeft: -6, borderWidth: 2, borderColor: colors.navy, borderRadius: radii.round },
  remainder: {
    minWidth: AVATAR_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navyRaised,
  },
}));
