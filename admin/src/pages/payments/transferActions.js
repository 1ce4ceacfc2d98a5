import { Check, Download, Pencil, RotateCw, Undo2, X } from 'lucide-react';
import IconButton from '../../components/IconButton';
import ApproveRetryDialog from './dialogs/ApproveRetryDialog';
import CorrectAccountDialog from './dialogs/CorrectAccountDialog';
import CorrectResultDialog from './dialogs/CorrectResultDialog';
import DownloadAgainDialog from './dialogs/DownloadAgainDialog';
import MarkFailedDialog from './dialogs/MarkFailedDialog';
import MarkPaidDialog from './dialogs/MarkPaidDialog';
import MarkReturnedDialog from './dialogs/MarkReturnedDialog';

/**
 * @typedef {object} TransferAction A button in the row of an outgoing transfer.
 * @property {object} buttonProps The props of its `DialogButton`.
 * @property {Function} Dialog Receives `transfer` and `onClose`.
 * @property {(transfer: object) => boolean} [appliesTo]
 */

export const CORRECT_ACCOUNT = {
  buttonProps: { as: IconButton, icon: Pencil, label: 'Correct account' },
  Dialog: CorrectAccountDialog,
  appliesTo: (transfer) => transfer.purpose !== 'payout',
};

export const CORRECT_RESULT = {
  buttonProps: { variant: 'outline', children: 'Already paid' },
  Dialog: CorrectResultDialog,
  appliesTo: (transfer) => transfer.previousAttempt !== null,
};

export const APPROVE_RETRY = {
  buttonProps: { variant: 'secondary', icon: RotateCw, children: 'Send again' },
  Dialog: ApproveRetryDialog,
};

export const DOWNLOAD_AGAIN = {
  buttonProps: { as: IconButton, icon: Download, label: 'Download its file again' },
  Dialog: DownloadAgainDialog,
};

export const MARK_FAILED = {
  buttonProps: { variant: 'destructive', icon: X, children: 'Failed' },
  Dialog: MarkFailedDialog,
};

export const MARK_PAID = {
  buttonProps: { variant: 'secondary', icon: Check, children: 'Paid' },
  Dialog: MarkPaidDialog,
};

export const MARK_RETURNED = {
  buttonProps: { variant: 'outline', icon: Undo2, children: 'Came back' },
  Dialog: MarkReturnedDialog,
};
