import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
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
import { hideInvitation, useInvitationStore } from '../../stores/invitation';
import { useMarkNotificationRead } from '../notifications/queries';
import AvailableButton from './AvailableButton';

const DURATION_MS = 30_000;

/** Shows an urgent job above any screen as it arrives. It needs no notification permission. */
export default function InvitationBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { haptics } = useAdapters();
  const markRead = useMarkNotificationRead();
  const invitation = useInvitationStore((state) => state.invitation);

  // The banner unmounts at sign-out, and the next user must not see this one's invitation.
  useEffect(() => hideInvitation, []);

  useEffect(() => {
    if (!invitation) return undefined;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`${invitation.title}. ${invitation.body}`);
    const timer = setTimeout(hideInvitation, DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, invitation]);

  if (!invitation) return null;
  const { id, subjectId: jobId, title, body } = invitation;

  function finishInvitation() {
    markRead.mutate(id);
    hideInvitation();
  }

  function openJob() {
    finishInvitation();
    navigation.navigate('JobDetail', { jobId });
  }

  return (
    <Backdrop color="navy">
      <Animated.View role="alert" entering={FadeInUp} style={[styles.banner, { top: insets.top + 8 }]}>
        <Waves height={64} />
        <ListRow
          title={<Text variant="headline">{title}</Text>}
          subtitle={body}
          action={<IconButton icon="close" label={t('daywork.answer.dismiss')} onPress={hideInvitation} />}
          style={styles.summary}
        />
        <ButtonRow>
          <Button size="small" variant="secondary" label={t('daywork.answer.details')} onPress={openJob} />
          <AvailableButton size="small" jobId={jobId} onAnswered={finishInvitation} />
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
