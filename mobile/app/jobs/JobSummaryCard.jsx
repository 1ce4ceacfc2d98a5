import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';
import JobFacts from './JobFacts';
import JobHeadline from './JobHeadline';

/**
 * @param {object} props
 * @param {import('./jobRules').JobSummary} props.job
 * @param {React.ReactNode} [props.children] Content under a divider, inside the pressable area.
 * @param {React.ReactNode} [props.footer] Controls under a divider, outside the pressable area.
 */
export default function JobSummaryCard({ job, footer, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openJob = () => navigation.navigate('JobDetail', { jobId: job.id });

  return (
    <Card style={styles.card}>
      <Touchable onPress={openJob} style={styles.content}>
        <JobHeadline job={job} />
        <JobFacts job={job} />
        {children ? <Divider style={styles.divider} /> : null}
        {children}
      </Touchable>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { padding: 0 },
  content: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  divider: { marginTop: 2 },
  footer: { marginHorizontal: spacing.gutter, borderTopWidth: 1, borderTopColor: colors.border },
}));
