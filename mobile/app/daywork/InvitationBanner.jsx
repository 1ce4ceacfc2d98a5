import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import Waves from '../../components/Waves';
import { useAdapters } from '../../context/AdaptersContext';
import { Backdrop, createStyles } from '../../context/ThemeContext';
import { addPushNoticeListener } from '../notifications/pushNotices';
import AvailableButton from './AvailableButton';

const DURATION_MS = 30_000;

/** Shows an urgent job above any screen as it arrives. It needs no notification permission. */
export default function InvitationBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { haptics } = useAdapters();
  const [notice, setNotice] = useState(null);
  const hideBanner = () => setNotice(null);

  useEffect(
    () =>
      addPushNoticeListener((newNotice) => {
        // A second job must not replace the first one under the user's finger. It stays in the inbox.
        if (newNotice.data.subject === 'urgent_job') setNotice((shownNotice) => shownNotice ?? newNotice);
      }),
    [],
  );

  useEffect(() => {
    if (!notice) return undefined;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.body}`);
    const timer = setTimeout(() => setNotice(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, notice]);

  if (!notice) return null;
  const jobId = notice.data.subjectId;

  function openJob() {
    hideBanner();
    navigation.navigate('JobDetail', { jobId });
  }

  return (
    <Backdrop color="navy">
      <Animated.View role="alert" entering={FadeInUp} style={[styles.banner, { top: insets.top + 8 }]}>
        <Waves height={64} />
        <ListRow
          title={<Text variant="headline">{notice.title}</Text>}
          subtitle={notice.body}
          action={<IconButton icon="close" label={t('daywork.answer.dismiss')} onPress={hideBanner} />}
          style={styles.summary}
        />
        <ButtonRow>
          <Button size="small" variant="secondary" label={t('daywork.answer.details')} onPress={openJob} />
          <AvailableButton size="small" jobId={jobId} onAnswered={hideBanner} />
        </ButtonRow>
      </Animated.View>
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    right: 8,
    left: 8,
    padding: spacing.gutter,
    paddingTop: 4,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.navyRaised,
    borderRadius: radii.bubble,
    backgroundColor: colors.navy,
    ...shadows.floating,
  },
  summary: { gap: 0, marginRight: -10, marginBottom: 2 },
}));
