import { useNavigation } from '@react-navigation/native';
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
import LocationMeta from '../search/LocationMeta';

const MAX_ROLE_COUNT = 2;

/**
 * @param {object} props
 * @param {import('../../services/api/schema').CrewSummary} props.member
 * @param {React.ReactNode} [props.children] Further content, without controls, above the rating.
 */
export default function CrewCard({ member, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { getRoleLabel } = useCatalog();
  const tint = getAvatarTint(member.id);

  return (
    <Card
      onPress={() => navigation.navigate('PublicProfile', { userId: member.id })}
      style={[styles.card, style]}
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
        {children}
      </View>
      <View style={styles.standing}>
        <Rating average={member.ratingAvg} count={member.ratingCount} />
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

const useStyles = createStyles(({ colors, isDark, radii }) => ({
  card: { padding: 0 },
  band: { height: 64, overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bandFill: { flex: 1, opacity: isDark ? 0.14 : 0.55 },
  featured: { position: 'absolute', top: 7, left: 8, flexDirection: 'row', alignItems: 'center', gap: 3 },
  avatarRing: {
    alignSelf: 'center',
    marginTop: -42,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  text: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 6, paddingTop: 4, paddingBottom: 10 },
  standing: {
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
