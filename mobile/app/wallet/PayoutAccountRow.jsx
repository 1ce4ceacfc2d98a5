import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';

/** @param {{account: import('../../services/api/schema').PayoutAccountSummary|null}} props Other props go to `ListRow`. */
export default function PayoutAccountRow({ account, ...rowProps }) {
  const { t } = useTranslation();
  const numberKey = account?.isIban ? 'wallet.account.iban' : 'wallet.account.number';
  return (
    <ListRow
      icon="business-outline"
      title={t('wallet.account.title')}
      subtitle={account ? t(numberKey, { last4: account.last4 }) : t('wallet.account.missing')}
      trailing={
        account ? (
          <Pill tone="success" icon="checkmark-circle" label={t('common.verified')} />
        ) : (
          <Pill tone="warning" label={t('wallet.account.notSet')} />
        )
      }
      {...rowProps}
    />
  );
}
