import { Check, Undo2 } from 'lucide-react';
import Card from '../../components/Card';
import DialogButton from '../../components/DialogButton';
import NoteDialog from '../../components/NoteDialog';
import Pill from '../../components/Pill';
import { resolveDispute } from '../../services/disputes';
import { formatDateTime, formatMoney } from '../../utils/format';

const RESOLUTIONS = [
  { resolution: 'refund', label: 'Refund', icon: Undo2 },
  { resolution: 'release', label: 'Release', icon: Check },
];

export default function ResolutionCard({ contract, dispute }) {
  const { amountMinor, feeMinor, payoutMinor, currency } = dispute.offer;
  const dialogProps = {
    release: {
      title: `Release to ${contract.crew.name}?`,
      confirmLabel: `Release ${formatMoney(payoutMinor, currency)}`,
      successMessage: 'Released to the crew member',
      children: `The contract completes and Fairlead keeps its ${formatMoney(feeMinor, currency)} fee. This is final.`,
    },
    refund: {
      title: `Refund ${contract.employer.name}?`,
      confirmLabel: `Refund ${formatMoney(amountMinor, currency)}`,
      successMessage: 'Refunded to the employer',
      children: `The whole amount goes back and ${contract.crew.name} is not paid. This is final.`,
    },
  };

  if (dispute.resolvedAt) {
    const isReleased = contract.state === 'completed';
    return (
      <Card title="Decision" className="space-y-2">
        <Pill tone={isReleased ? 'success' : 'neutral'} icon={isReleased ? Check : Undo2}>
          {dialogProps[isReleased ? 'release' : 'refund'].successMessage}
        </Pill>
        <p className="max-h-40 overflow-y-auto wrap-anywhere whitespace-pre-wrap">{dispute.resolutionNote}</p>
        <p className="text-meta text-secondary">{formatDateTime(dispute.resolvedAt)}</p>
      </Card>
    );
  }

  return (
    <Card title="Decision">
      <p className="text-meta text-secondary">
        {dispute.isOwn
          ? 'You are a party to this contract, so another staff member must decide it.'
          : 'Read both sides and the chat first. Both parties see your note.'}
      </p>
      <div className="mt-3 grid grid-cols-2 gap-2">
        {RESOLUTIONS.map(({ resolution, label, icon }) => (
          <DialogButton
            key={resolution}
            variant="secondary"
            icon={icon}
            disabled={dispute.isOwn}
            renderDialog={(onClose) => (
              <NoteDialog
                {...dialogProps[resolution]}
                noteLabel="Note to both parties"
                onConfirm={(note) => resolveDispute(contract.id, { resolution, note })}
                onClose={onClose}
              />
            )}
          >
            {label}
          </DialogButton>
        ))}
      </div>
    </Card>
  );
}
