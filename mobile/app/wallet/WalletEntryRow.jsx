import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import UserRow from '../../components/UserRow';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { describeEntry } from './describeEntry';
import EntryTransactions from './EntryTransactions';

/**
 * A contract's amount and status. It opens a sheet with the contract's transactions.
 *
 * @param {{entry: import('../../services/api/schema').WalletEntry, mode: 'crew'|'employer'}} props
 */
export default function WalletEntryRow({ entry, mode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { counterparty, organization } = entry;
  const { amount, label, color, isRefunded } = describeEntry(entry, mode);
  const showsOrganization = mode === 'crew' && organization !== null;

  function openContract() {
    setIsOpen(false);
    navigation.navigate('ContractDetail', { contractId: entry.id });
  }

  return (
    <>
      <ListRow
        leading={
          showsOrganization ? (
            <OrganizationThumbnail organization={organization} size={40} />
          ) : (
            <Avatar user={counterparty} size={40} />
          )
        }
        title={
          <Text variant="label" numberOfLines={2}>
            {entry.title}
          </Text>
        }
        subtitle={
          <Text variant="meta" color="textSecondary" numberOfLines={1}>
            {showsOrganization ? organization.name : counterparty.name}
          </Text>
        }
        trailing={
          <>
            <Text
              variant="label"
              color={isRefunded ? 'textTertiary' : 'textPrimary'}
              tabular
              style={isRefunded ? styles.refunded : null}
            >
              {amount}
            </Text>
            <Text variant="caption" color={color} align="right">
              {label}
            </Text>
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={entry.title}
        contentStyle={styles.sheet}
        footer={<Button variant="secondary" label={t('wallet.openContract')} onPress={openContract} />}
      >
        <UserRow
          user={counterparty}
          avatarSize={40}
          subtitle={joinDetails(organization?.name, formatDateRange(entry.startDate, entry.endDate))}
        />
        <Divider />
        <EntryTransactions contractId={entry.id} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  refunded: { textDecorationLine: 'line-through' },
  sheet: { gap: 0 },
});
