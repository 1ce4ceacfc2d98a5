import { useTranslation } from 'react-i18next';

import Pill from '../../components/Pill';

const STATE_APPEARANCES = {
  proposed: { tone: 'warning', icon: 'document-text' },
  countered: { tone: 'warning', icon: 'document-text' },
  declined: { tone: 'neutral', icon: 'close-circle' },
  accepted: { tone: 'warning', icon: 'hourglass' },
  funded: { tone: 'primary', icon: 'lock-closed' },
  in_progress: { tone: 'primary', icon: 'boat' },
  submitted: { tone: 'warning', icon: 'time' },
  completed: { tone: 'success', icon: 'checkmark-circle' },
  disputed: { tone: 'danger', icon: 'flag' },
  refunded: { tone: 'neutral', icon: 'arrow-undo' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

/** @param {{state: keyof typeof STATE_APPEARANCES, version: number, cancelReason?: string|null}} props */
export default function ContractStatePill({ state, version, cancelReason }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`contracts.states.${state}`, { version, context: cancelReason })}
      {...STATE_APPEARANCES[state]}
    />
  );
}
