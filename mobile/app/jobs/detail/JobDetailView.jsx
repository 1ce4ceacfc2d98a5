import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import OrganizationHero from '../../../components/OrganizationHero';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useTheme } from '../../../context/ThemeContext';
import { useIsOnline } from '../../../stores/connectivity';
import { joinDetails } from '../../../utils/text';
import ApplicationStatusCard from '../../applications/ApplicationStatusCard';
import { useCurrentUser } from '../../auth/queries';
import CrewPicksLink from '../../recommendations/CrewPicksLink';
import JobFacts from '../JobFacts';
import { formatJobPoster, isJobOpen } from '../jobRules';
import AboutCard from './AboutCard';
import ApplicantActions from './ApplicantActions';
import EmployerActions from './EmployerActions';
import EmployerCard from './EmployerCard';
import JobDetailHeader from './JobDetailHeader';
import JobDetailLayout, { HERO_HEIGHT } from './JobDetailLayout';
import PayCard from './PayCard';
import RequirementsCard from './RequirementsCard';

/** @param {{job: import('../../../services/api/schema').JobDetail, onRefresh: () => Promise<*>}} props */
export default function JobDetailView({ job, onRefresh }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  // The offline banner hangs from the header, and would otherwise cut across the picture.
  const tone = useIsOnline() ? 'overlay' : 'surface';
  const isHeaderCollapsed = tone === 'surface' || isHeroHidden;
  const isOwn = useCurrentUser().id === job.employer.id;
  const positions = t(job.filledPositions ? 'jobs.positionsFilled' : 'jobs.positions', {
    filled: job.filledPositions,
    count: job.positions,
  });

  function handleScroll({ nativeEvent }) {
    setIsHeroHidden(nativeEvent.contentOffset.y > HERO_HEIGHT - spacing.headerHeight);
  }

  const hero = (
    <OrganizationHero
      organization={job.organization}
      fallbackId={job.employer.id}
      style={StyleSheet.absoluteFill}
    />
  );
  const summary = (
    <>
      <View>
        <Text role="heading" variant="titleLarge">
          {job.title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {joinDetails(formatJobPoster(job), positions)}
        </Text>
      </View>
      <JobFacts weekday job={job} />
    </>
  );

  return (
    <Screen
      header={<JobDetailHeader tone={tone} job={job} isOwn={isOwn} isCollapsed={isHeaderCollapsed} />}
      footer={isOwn ? <EmployerActions job={job} /> : <ApplicantActions job={job} />}
    >
      <ScrollView refreshControl={refreshControl} onScroll={handleScroll} scrollEventThrottle={16}>
        <JobDetailLayout hero={hero} summary={summary}>
          {job.application ? <ApplicationStatusCard application={job.application} job={job} /> : null}
          {isOwn && isJobOpen(job) ? <CrewPicksLink jobId={job.id} /> : null}
          <PayCard job={job} isOwn={isOwn} />
          <RequirementsCard job={job} />
          <EmployerCard job={job} />
          <AboutCard job={job} />
        </JobDetailLayout>
      </ScrollView>
    </Screen>
  );
}
