import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import MetaItem from '../../components/MetaItem';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/OverlayContext';
import { createStyles } from '../../context/ThemeContext';
import { useCurrentUser } from '../auth/queries';

/** @param {{referrals: import('../../services/api/schema').Referrals, referralXp: number}} props */
export default function ReferralCard({ referrals, referralXp }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard, sharing } = useAdapters();
  const showToast = useToast();
  const { referralCode } = useCurrentUser();
  const copyMutation = useMutation({
    mutationFn: () => clipboard.copyText(referralCode),
    onSuccess: () => showToast(t('rewards.referral.copied'), { tone: 'success' }),
  });
  const shareMutation = useMutation({
    mutationFn: () => sharing.shareText(t('rewards.referral.invitation', { code: referralCode })),
  });

  return (
    <Card style={styles.card}>
      <View>
        <SectionHeader title={t('rewards.referral.title', { xp: referralXp })} />
        <Text variant="meta" color="textSecondary">
          {t('rewards.referral.rule')}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.codeBox}>
          <Text selectable variant="headline" style={styles.code}>
            {referralCode}
          </Text>
        </View>
        <View style={styles.buttons}>
          <Button
            size="small"
            icon="copy-outline"
            label={t('rewards.referral.copy')}
            onPress={() => copyMutation.mutate()}
            style={styles.copyButton}
          />
          <IconButton
            variant="secondary"
            icon="share-outline"
            label={t('rewards.referral.share')}
            onPress={() => shareMutation.mutate()}
          />
        </View>
      </View>
      {referrals.joinedCount > 0 ? (
        <MetaItem icon="people-outline" label={t('rewards.referral.counts', referrals)} />
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: 10, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  codeBox: {
    flexGrow: 10,
    minHeight: spacing.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  code: { letterSpacing: 1.5 },
  buttons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  copyButton: { flexGrow: 1 },
}));
