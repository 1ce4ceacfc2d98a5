import { Ban, RotateCcw } from 'lucide-react';
import { useState } from 'react';
import Button from '../../components/Button';
import NoteDialog from '../../components/NoteDialog';
import { updateSuspension } from '../../services/users';

export const SUSPENSION_EFFECT =
  'They are signed out at once and hidden from other members. Their funded contracts go to Disputes.';

const SUSPEND = {
  suspended: true,
  label: 'Suspend',
  icon: Ban,
  variant: 'destructive',
  successMessage: 'Member suspended',
  effect: SUSPENSION_EFFECT,
};
const UNSUSPEND = {
  suspended: false,
  label: 'Unsuspend',
  icon: RotateCcw,
  variant: 'primary',
  successMessage: 'Suspension lifted',
  effect: 'They can sign in and be found again. Open disputes still need a decision.',
};

export default function SuspensionButton({ account }) {
  // The open dialog keeps its action when a colleague changes the account meanwhile.
  const [openAction, setOpenAction] = useState(null);
  const action = account.suspendedAt ? UNSUSPEND : SUSPEND;

  return (
    <>
      <Button variant={action.variant} icon={action.icon} onClick={() => setOpenAction(action)}>
        {action.label}
      </Button>
      {openAction && (
        <NoteDialog
          title={`${openAction.label} ${account.name}?`}
          noteLabel="Note for the log"
          confirmLabel={openAction.label}
          confirmVariant={openAction.variant}
          successMessage={openAction.successMessage}
          onConfirm={(note) => updateSuspension(account.id, { suspended: openAction.suspended, note })}
          onClose={() => setOpenAction(null)}
        >
          {openAction.effect}
        </NoteDialog>
      )}
    </>
  );
}
