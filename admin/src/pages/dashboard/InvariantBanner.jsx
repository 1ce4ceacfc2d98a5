import clsx from 'clsx';
import { differenceInHours, parseISO } from 'date-fns';
import { Clock, ShieldAlert, ShieldCheck } from 'lucide-react';
import { getServerNow } from '../../services/client';
import { formatDateTime } from '../../utils/format';

const OVERDUE_HOURS = 26;

function describeCheck(check) {
  if (check?.violatingContractIds.length > 0) {
    return {
      Icon: ShieldAlert,
      classes: 'bg-danger-soft text-danger',
      title: 'Escrow does not add up. Tell engineering now.',
    };
  }
  if (!check || differenceInHours(getServerNow(), parseISO(check.checkedAt)) >= OVERDUE_HOURS) {
    return {
      Icon: Clock,
      classes: 'bg-warning-soft text-warning',
      title: 'The nightly escrow check has not run.',
    };
  }
  return {
    Icon: ShieldCheck,
    classes: 'bg-success-soft text-success',
    title: 'Every contract’s escrow adds up.',
  };
}

/** The result of the nightly check that each contract's hold equals its balance, release, fee and refund. */
export default function InvariantBanner({ check }) {
  const { Icon, classes, title } = describeCheck(check);
  return (
    <div role="status" className={clsx('flex gap-3 rounded-xl px-4 py-3', classes)}>
      <Icon size={20} className="shrink-0" />
      <div>
        <strong className="font-semibold">{title}</strong>
        {check &&
          ` Last checked ${formatDateTime(check.checkedAt)}. Contracts checked: ${check.contractCount.toLocaleString('en')}.`}
        {check?.violatingContractIds.map((contractId) => (
          <p key={contractId} className="font-mono text-meta">
            Contract {contractId}
          </p>
        ))}
      </div>
    </div>
  );
}
