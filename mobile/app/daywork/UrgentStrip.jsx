import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';
import { getJobStatus } from '../jobs/jobRules';

/**
 * Marks a job that is urgent and still open.
 *
 * @param {{job: import('../../services/api/schema').JobSummary, style?: object}} props
 */
export default function UrgentStrip({ job, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!job.urgent || getJobStatus(job) !== 'open') return null;

  return (
    <View style={[styles.strip, style]}>
      <Icon name="flash" size={14} color="accent" />
      <Text variant="meta" weight="semibold" color="onNavy">
        {t('daywork.urgent')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.navyFill,
  },
}));
