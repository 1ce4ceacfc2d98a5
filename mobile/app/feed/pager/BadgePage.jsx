import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { createStyles } from '../../../context/ThemeContext';
import { formatRelativeTime } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import ProfileRow from '../../profiles/ProfileRow';
import BadgeEmblem from '../../rewards/BadgeEmblem';
import { describeBadgeRule } from '../../rewards/descriptions';
import PageFrame from './PageFrame';
import SeaBackground from './SeaBackground';

/** @param {{announcement: import('../../../services/api/schema').FeedBadge}} props Other props go to `PageFrame`. */
export default function BadgePage({ announcement, ...frameProps }) {
  const { user, badge, earnedAt } = announcement;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const emblemSize = Math.round(frameProps.height / 6.5 / fontScale);
  const getRingStyle = (scale) => [styles.ring, { width: emblemSize * scale, height: emblemSize * scale }];

  const hero = (
    <>
      <SeaBackground />
      <View style={styles.announcement}>
        <View style={getRingStyle(1.9)}>
          <View style={getRingStyle(1.45)}>
            <BadgeEmblem badge={badge} size={emblemSize} />
          </View>
        </View>
        <Pill
          tone="accent"
          label={t('feed.badge.earned', { name: getFirstName(user.name) })}
          style={styles.pill}
        />
        <Text role="heading" aria-level={2} variant="display" align="center">
          {badge.name}
        </Text>
        <Text color="textSecondary" align="center">
          {describeBadgeRule(badge)}
        </Text>
      </View>
    </>
  );

  return (
    <PageFrame hero={hero} {...frameProps}>
      <ProfileRow
        user={user}
        detail={formatRelativeTime(earnedAt)}
        trailing={<Pill tone="primary" label={t('common.level', { level: user.level })} />}
      />
      <ButtonRow style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('feed.badge.seeOwn')}
          onPress={() => navigation.navigate('Badges')}
        />
        <Button
          label={t('feed.badge.congratulate')}
          onPress={() => navigation.navigate('Chat', { userId: user.id })}
        />
      </ButtonRow>
    </PageFrame>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  announcement: { alignItems: 'center', gap: 8, paddingHorizontal: 24, paddingBottom: 36 },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: `${colors.accent}14`,
  },
  pill: { marginTop: -20, marginBottom: 4 },
  buttons: { marginTop: 4, marginBottom: 10 },
}));
