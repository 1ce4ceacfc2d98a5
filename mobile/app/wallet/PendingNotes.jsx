import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Note from '../../components/Note';
import { formatMoney } from '../../utils/money';

/**
 * One note for each amount that is neither held nor paid yet.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').CurrencyTotals} props.totals
 * @param {'crew'|'employer'} props.mode
 * @param {boolean} props.isAccountMissing
 */
export default function PendingNotes({ totals, mode, isAccountMissing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderNote(amountMinor, messageKey, noteProps) {
    if (amountMinor === 0) return null;
    return (
      <Note icon="time-outline" title={formatMoney(amountMinor, totals.currency)} {...noteProps}>
        {t(messageKey)}
      </Note>
    );
  }

  return (
    <>
      {mode === 'crew' && isAccountMissing
        ? renderNote(totals.pendingReleaseMinor, 'wallet.waitingForAccount', {
            tone: 'warning',
            icon: 'alert-circle',
            action: { label: t('common.add'), onPress: () => navigation.navigate('PayoutAccount') },
          })
        : renderNote(totals.pendingReleaseMinor, `wallet.${mode}.pendingRelease`)}
      {renderNote(totals.pendingHoldMinor, `wallet.${mode}.pendingHold`, { tone: 'neutral' })}
      {mode === 'employer' ? renderNote(totals.pendingRefundMinor, 'wallet.employer.pendingRefund') : null}
    </>
  );
}
