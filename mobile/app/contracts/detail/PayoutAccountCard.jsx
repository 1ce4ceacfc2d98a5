import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';

const STATES_EXPECTING_PAYOUT = ['accepted', 'funded', 'in_progress', 'submitted'];

/**
 * Shown to crew who expect a payout and have no account to receive it. After completion, the footer asks.
 *
 * @param {{contract: import('../../../services/api/schema').ContractDetail}} props
 */
export default function PayoutAccountCard({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!contract.needsPayoutAccount || !STATES_EXPECTING_PAYOUT.includes(contract.state)) return null;

  return (
    <Card divided>
      <ListRow
        chevron
        leading={<IconTile icon="business-outline" tone="warning" />}
        title={t('contracts.payoutPrompt.add')}
        subtitle={t('contracts.payoutPrompt.hint')}
        onPress={() => navigation.navigate('PayoutAccount')}
      />
    </Card>
  );
}
