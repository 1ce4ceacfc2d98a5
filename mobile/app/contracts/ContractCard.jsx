import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import CardHeadline from '../../components/CardHeadline';
import MetaItem from '../../components/MetaItem';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import { formatDateRange, getToday } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import ContractStatePill from './ContractStatePill';
import { isOfferOpen } from './terms';
import TimeLeftPill from './TimeLeftPill';

/** @param {{contract: import('../../services/api/schema').ContractSummary}} props */
export default function ContractCard({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization, otherParty, viewerRole } = contract;
  // Work in progress awaits the crew member, but no action is due until its end date has passed.
  const isWorkOngoing = contract.state === 'in_progress' && getToday() <= contract.endDate;
  const isActionDue = contract.awaitedActor === viewerRole && !isWorkOngoing;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ContractDetail', { contractId: contract.id })}
    >
      <CardHeadline
        leading={<Avatar user={otherParty} showOnline={false} />}
        title={contract.title}
        subtitle={otherParty.name}
        amount={formatMoney(
          viewerRole === 'crew' ? contract.payoutMinor : contract.amountMinor,
          contract.currency,
        )}
        amountCaption={t(`contracts.list.amount.${viewerRole}`)}
      />
      <View style={styles.details}>
        <MetaItem
          icon="calendar-clear-outline"
          label={formatDateRange(contract.startDate, contract.endDate)}
        />
        {organization ? (
          <MetaItem
            icon={organization.kind === 'vessel' ? 'boat-outline' : 'business-outline'}
            label={organization.name}
            numberOfLines={1}
          />
        ) : null}
      </View>
      <PillRow>
        <ContractStatePill {...contract} />
        {isActionDue ? <Pill tone="navy" label={t('contracts.list.yourTurn')} /> : null}
        {isActionDue || isOfferOpen(contract) ? (
          <TimeLeftPill tone="neutral" deadlineAt={contract.deadlineAt} />
        ) : null}
      </PillRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
});
