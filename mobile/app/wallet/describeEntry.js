import i18n from '../../locales';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

const SUCCEEDED_COLORS = { hold: 'primaryText', release: 'success', refund: 'textSecondary' };
const UNRESOLVED_COLORS = { pending: 'warning', failed: 'danger' };

/**
 * Returns a wallet row's amount, and the status label of its latest hold, release or refund.
 *
 * @param {import('../../services/api/schema').WalletEntry} entry
 * @param {'crew'|'employer'} mode
 */
export function describeEntry(entry, mode) {
  const { kind, state, status, resolvedAt } = entry.latestTransaction;
  const isCrew = mode === 'crew';
  const sign = isCrew && kind === 'release' && state === 'succeeded' ? '+' : '';
  const amount =
    sign + formatMoney(isCrew ? entry.payoutMinor : entry.amountMinor, entry.currency, { exact: true });

  if (entry.state === 'disputed') return { amount, label: i18n.t('wallet.entry.disputed'), color: 'danger' };
  if (entry.wasReturned && status === 'awaiting_bank_details') {
    return { amount, label: i18n.t('wallet.entry.returned'), color: 'danger' };
  }
  return {
    amount,
    label: i18n.t([`wallet.entry.${kind}.${status}`, `wallet.entry.${kind}.${state}`], {
      context: mode,
      date: resolvedAt && formatDate(resolvedAt),
    }),
    color: UNRESOLVED_COLORS[state] ?? SUCCEEDED_COLORS[kind],
    isRefunded: kind === 'refund',
  };
}
