import { X } from 'lucide-react';
import { useId } from 'react';
import IconButton from './IconButton';

function showModal(dialog) {
  dialog.showModal();
  dialog.querySelector('textarea, input')?.focus();
  // Closing before removal returns the focus to the control that opened the dialog.
  return () => dialog.close();
}

/** A modal that is open while it is mounted. */
export default function Dialog({ title, onClose, children }) {
  const titleId = useId();
  return (
    <dialog
      ref={showModal}
      aria-labelledby={titleId}
      onCancel={onClose}
      className="m-auto w-120 rounded-3xl bg-surface-raised p-6 text-left text-text normal-nums shadow-floating backdrop:bg-scrim"
    >
      <div className="-mt-2 -mr-2 mb-2 flex items-center justify-between gap-3">
        <h2 id={titleId} className="text-xl font-bold tracking-tight wrap-anywhere">
          {title}
        </h2>
        <IconButton icon={X} label="Close" onClick={onClose} />
      </div>
      {children}
    </dialog>
  );
}
