import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import { createStyles } from '../../../context/ThemeContext';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';

/**
 * Both parties' statements, and the decision of staff once there is one.
 *
 * @param {{contract: import('../../../services/api/schema').ContractDetail}} props
 */
export default function DisputeCard({ contract }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dispute, otherParty } = contract;
  const name = getFirstName(otherParty.name);
  const isAwaitingReply =
    !dispute.resolvedAt && dispute.statements.every(({ authorId }) => authorId !== otherParty.id);

  function renderEntry({ heading, text, createdAt, isDecision = false }) {
    return (
      <View key={heading} accessible style={[styles.entry, isDecision && styles.decision]}>
        <View style={styles.entryHeader}>
          <Text variant="label" color={isDecision ? 'primaryText' : 'textPrimary'}>
            {heading}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatDateTime(createdAt)}
          </Text>
        </View>
        <Text variant="bodySmall">{text}</Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('contracts.dispute.title')} detail={formatDate(dispute.openedAt)} />
      <Text variant="meta" color="textSecondary">
        {t(`contracts.dispute.causes.${dispute.cause}`, { context: contract.viewerRole, name })}
      </Text>
      {dispute.statements.map(({ authorId, text, createdAt }) => {
        const key =
          authorId === otherParty.id ? 'contracts.dispute.statement' : 'contracts.dispute.ownStatement';
        return renderEntry({ heading: t(key, { name }), text, createdAt });
      })}
      {isAwaitingReply ? (
        <Text variant="meta" color="textSecondary">
          {t('contracts.dispute.awaitingReply', { name })}
        </Text>
      ) : null}
      {dispute.resolvedAt
        ? renderEntry({
            heading: t(`contracts.dispute.decisions.${contract.state}`),
            text: dispute.resolutionNote,
            createdAt: dispute.resolvedAt,
            isDecision: true,
          })
        : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: { gap: 8 },
  entry: { gap: 4, padding: 12, borderRadius: radii.note, backgroundColor: colors.surfaceMuted },
  decision: { backgroundColor: colors.primarySoft },
  entryHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
