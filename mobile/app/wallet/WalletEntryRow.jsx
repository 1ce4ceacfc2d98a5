import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import Text from '../../components/Text';
import AmountStatus from './AmountStatus';
import { describeEntry } from './describeEntry';
import WalletEntrySheet from './WalletEntrySheet';

/**
 * A contract's amount and status. It opens a sheet with the contract's transactions.
 *
 * @param {{entry: import('../../services/api/schema').WalletEntry, mode: 'crew'|'employer'}} props
 */
export default function WalletEntryRow({ entry, mode }) {
  const [isOpen, setIsOpen] = useState(false);
  const { counterparty, organization } = entry;
  const showsOrganization = mode === 'crew' && organization !== null;

  return (
    <>
      <ListRow
        leading={
          showsOrganization ? (
            <OrganizationThumbnail organization={organization} size={40} />
          ) : (
            <Avatar user={counterparty} size={40} showOnline={false} />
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
        trailing={<AmountStatus {...describeEntry(entry, mode)} />}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      />
      {isOpen ? <WalletEntrySheet entry={entry} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
});
