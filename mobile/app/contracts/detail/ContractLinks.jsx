import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import UserRow from '../../../components/UserRow';
import MessageIconButton from '../../chat/MessageIconButton';

/** @param {{contract: import('../../../services/api/schema').ContractDetail}} props */
export default function ContractLinks({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { otherParty, jobId, previousContractId } = contract;

  return (
    <Card divided>
      <UserRow
        user={otherParty}
        avatarSize={40}
        subtitle={t(contract.viewerRole === 'crew' ? 'contracts.roles.employer' : 'contracts.roles.crew')}
        onPress={() => navigation.navigate('PublicProfile', { userId: otherParty.id })}
        action={<MessageIconButton user={otherParty} />}
      />
      {contract.canRenew ? (
        <ListRow
          chevron
          icon="repeat-outline"
          title={t('contracts.links.renew')}
          subtitle={t('contracts.links.renewHint')}
          onPress={() => navigation.navigate('OfferComposer', { renewContractId: contract.id })}
        />
      ) : null}
      {previousContractId ? (
        <ListRow
          chevron
          icon="document-text-outline"
          title={t('contracts.links.previous')}
          onPress={() => navigation.push('ContractDetail', { contractId: previousContractId })}
        />
      ) : null}
      {jobId ? (
        <ListRow
          chevron
          icon="briefcase-outline"
          title={t('contracts.links.job')}
          onPress={() => navigation.navigate('JobDetail', { jobId })}
        />
      ) : null}
    </Card>
  );
}
