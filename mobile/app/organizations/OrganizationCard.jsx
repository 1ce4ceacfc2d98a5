import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../components/Card';
import OrganizationHero from '../../components/OrganizationHero';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';
import { useUserId } from '../../stores/session';
import { joinDetails } from '../../utils/text';
import FollowButton from './FollowButton';
import { formatLengthAndType } from './formatOrganizationType';

/** @param {{organization: import('../../services/api/schema').OrganizationDetail}} props */
export default function OrganizationCard({ organization }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, kind, flag, commercial, followerCount, managers } = organization;
  const viewerId = useUserId();
  const isManager = managers.some(({ id }) => id === viewerId);

  return (
    <Card style={styles.card}>
      <OrganizationHero organization={organization} style={styles.cover} />
      <View style={styles.content}>
        <View>
          <Text role="heading" variant="titleLarge">
            {name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {joinDetails(
              formatLengthAndType(organization),
              t('organizations.followers', { count: followerCount }),
            )}
          </Text>
        </View>
        {kind === 'vessel' ? (
          <PillRow>
            <Pill
              tone="primary"
              label={t(commercial ? 'organizations.commercial' : 'organizations.private')}
            />
            {flag ? <Pill icon="flag" label={flag} /> : null}
          </PillRow>
        ) : null}
        {isManager ? null : <FollowButton organization={organization} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { padding: 0 },
  cover: { width: '100%', aspectRatio: 2, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  content: { gap: 12, padding: spacing.gutter },
}));
