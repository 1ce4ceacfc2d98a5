import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import MetaItem from '../../../components/MetaItem';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import Rating from '../../../components/Rating';
import Text from '../../../components/Text';
import { formatRelativeTime } from '../../../utils/dates';
import { formatList, joinDetails } from '../../../utils/text';
import { useCatalog } from '../../catalog/queries';
import { formatLengthAndType } from '../../organizations/formatOrganizationType';
import ProfileRow from '../../profiles/ProfileRow';
import JobBackground from './JobBackground';
import JobTerms from './JobTerms';
import PageFrame from './PageFrame';

const MAX_COMPACT_HEIGHT = 600;

/** @param {{job: import('../../../services/api/schema').FeedJob}} props Other props go to `PageFrame`. */
export default function JobPage({ job, ...frameProps }) {
  const { employer, organization, licenseTags } = job;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLicenseLabel } = useCatalog();
  const { fontScale } = useWindowDimensions();
  const isCompact = frameProps.height / fontScale <= MAX_COMPACT_HEIGHT;
  const buttonSize = isCompact ? 'small' : 'regular';

  return (
    <PageFrame
      hero={<JobBackground photoUrl={organization?.photoUrl} fadeHeight={isCompact ? 36 : 72} />}
      {...frameProps}
    >
      <View style={isCompact ? styles.compactSummary : styles.summary}>
        <PillRow>
          <Pill tone="accent" label={t(job.urgent ? 'feed.job.urgent' : 'feed.job.new')} />
          {employer.verified ? (
            <Pill tone="primary" icon="shield-checkmark" label={t('jobs.verified')} />
          ) : null}
          <Pill label={t(`jobs.types.${job.type}`)} />
        </PillRow>
        <View>
          <Text
            role="heading"
            aria-level={2}
            variant={isCompact ? 'titleLarge' : 'display'}
            numberOfLines={2}
          >
            {job.title}
          </Text>
          {organization ? (
            <Text color="textSecondary" numberOfLines={1}>
              {joinDetails(organization.name, formatLengthAndType(organization))}
            </Text>
          ) : null}
        </View>
        <JobTerms job={job} isCompact={isCompact} />
        {licenseTags.length > 0 ? (
          <MetaItem
            icon="ribbon-outline"
            numberOfLines={2}
            label={t('feed.job.needs', { licenses: formatList(licenseTags.map(getLicenseLabel)) })}
          />
        ) : null}
      </View>
      <ProfileRow
        user={employer}
        avatarSize={40}
        detail={formatRelativeTime(job.publishedAt)}
        trailing={
          employer.ratingCount > 0 ? (
            <Rating average={employer.ratingAvg} count={employer.ratingCount} />
          ) : null
        }
      />
      <ButtonRow style={styles.buttons}>
        <Button
          size={buttonSize}
          variant="secondary"
          icon="chatbubble-outline"
          label={t('feed.message')}
          onPress={() => navigation.navigate('Chat', { userId: employer.id })}
        />
        <Button
          size={buttonSize}
          label={t('feed.job.view')}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      </ButtonRow>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, marginBottom: 4 },
  compactSummary: { gap: 8 },
  buttons: { marginTop: 4, marginBottom: 10 },
});
