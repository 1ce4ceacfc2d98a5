import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OrganizationHero from '../../../components/OrganizationHero';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { createStyles, useTheme } from '../../../context/ThemeContext';
import { useIsOnline } from '../../../stores/connectivity';
import { joinDetails } from '../../../utils/text';
import ApplicationStatusCard from '../../applications/ApplicationStatusCard';
import { useCurrentUser } from '../../auth/queries';
import UrgentStrip from '../../daywork/UrgentStrip';
import CrewPicksLink from '../../recommendations/CrewPicksLink';
import JobFacts from '../JobFacts';
import { formatJobPoster } from '../jobRules';
import AboutCard from './AboutCard';
import ApplicantActions from './ApplicantActions';
import EmployerActions from './EmployerActions';
import EmployerCard from './EmployerCard';
import JobDetailHeader from './JobDetailHeader';
import PayCard from './PayCard';
import RequirementsCard from './RequirementsCard';

const HERO_HEIGHT = 184;

/** @param {{job: import('../../../services/api/schema').JobDetail, onRefresh: () => Promise<*>}} props */
export default function JobDetailView({ job, onRefresh }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  // The offline banner hangs from the header, and would otherwise cut across the picture.
  const tone = useIsOnline() ? 'overlay' : 'surface';
  const isHeaderCollapsed = tone === 'surface' || isHeroHidden;
  const isOwn = useCurrentUser().id === job.employer.id;
  const heroStyle = { height: HERO_HEIGHT + insets.top };
  const positions = t(job.filledPositions ? 'jobs.positionsFilled' : 'jobs.positions', {
    filled: job.filledPositions,
    count: job.positions,
  });

  function handleScroll({ nativeEvent }) {
    setIsHeroHidden(nativeEvent.contentOffset.y > HERO_HEIGHT - spacing.headerHeight);
  }

  return (
    <Screen
      header={<JobDetailHeader tone={tone} job={job} isOwn={isOwn} isCollapsed={isHeaderCollapsed} />}
      footer={isOwn ? <EmployerActions job={job} /> : <ApplicantActions job={job} />}
    >
      <ScrollView refreshControl={refreshControl} onScroll={handleScroll} scrollEventThrottle={16}>
        <OrganizationHero organization={job.organization} fallbackId={job.employer.id} style={heroStyle} />
        <UrgentStrip job={job} />
        <View style={styles.summary}>
          <View>
            <Text role="heading" variant="titleLarge">
              {job.title}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {joinDetails(formatJobPoster(job), positions)}
            </Text>
          </View>
          <JobFacts weekday job={job} />
        </View>
        <View style={styles.cards}>
          {job.application ? <ApplicationStatusCard application={job.application} job={job} /> : null}
          {isOwn && job.state === 'open' && !job.ended ? <CrewPicksLink jobId={job.id} /> : null}
          <PayCard job={job} isOwn={isOwn} />
          <RequirementsCard job={job} />
          <EmployerCard job={job} />
          <AboutCard job={job} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  summary: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  cards: { gap: spacing.cardGap, padding: spacing.gutter, paddingTop: spacing.cardGap },
}));
