import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import LevelPill from '../../components/LevelPill';
import Rating from '../../components/Rating';
import Text from '../../components/Text';
import UserName from '../../components/UserName';
import Waves from '../../components/Waves';
import { createStyles } from '../../context/ThemeContext';
import { getAvatarTint } from '../../utils/avatars';
import { joinDetails } from '../../utils/text';
import { useCatalog } from '../catalog/queries';
import CrewReasons from '../recommendations/CrewReasons';
import LocationMeta from '../search/LocationMeta';

const MAX_ROLE_COUNT = 2;
const MIN_WIDTH_FOR_REVIEW_COUNT = 156;

/**
 * @param {object} props
 * @param {import('../../services/api/schema').CrewSummary | import('../../services/api/schema').CrewPick} props.member
 * @param {number} props.width
 */
function CrewCard({ member, width }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { getRoleLabel } = useCatalog();
  const tint = getAvatarTint(member.id);

  return (
    <Card
      onPress={() => navigation.navigate('PublicProfile', { userId: member.id })}
      style={[styles.card, { width }]}
    >
      <View style={styles.band}>
        <View style={[styles.bandFill, { backgroundColor: tint.background }]} />
        <Waves height={32} fill={tint.foreground} opacity={0.08} />
      </View>
      <View style={styles.avatarRing}>
        <Avatar user={member} size={72} />
      </View>
      <View style={styles.text}>
        <UserName user={member} variant="body" weight="semibold" align="center" numberOfLines={2} />
        <Text variant="meta" color="textSecondary" align="center" numberOfLines={2}>
          {joinDetails(...member.roles.slice(0, MAX_ROLE_COUNT).map(getRoleLabel))}
        </Text>
        <LocationMeta location={member.location} distanceKm={member.distanceKm} numberOfLines={1} />
        {member.reasons?.length > 0 ? <CrewReasons reasons={member.reasons} /> : null}
      </View>
      <View style={styles.footer}>
        <Rating
          average={member.ratingAvg}
          count={member.ratingCount}
          detail={width < MIN_WIDTH_FOR_REVIEW_COUNT ? '' : undefined}
        />
        <LevelPill level={member.level} />
      </View>
      {member.featured ? (
        <View style={styles.featured}>
          <Icon name="ribbon" size={12} color="textPrimary" />
          <Text variant="micro" weight="semibold" maxFontSizeMultiplier={1.3}>
            {t('crew.featured')}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

export default memo(CrewCard);

const useStyles = createStyles(({ colors, isDark, radii }) => ({
  card: { padding: 0 },
  band: { height: 60, overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bandFill: { flex: 1, opacity: isDark ? 0.14 : 0.55 },
  featured: { position: 'absolute', top: 7, left: 8, flexDirection: 'row', alignItems: 'center', gap: 3 },
  avatarRing: {
    alignSelf: 'center',
    marginTop: -40,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  text: { flexGrow: 1, alignItems: 'center', gap: 1, paddingHorizontal: 6, paddingTop: 4, paddingBottom: 10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    marginHorizontal: 10,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
