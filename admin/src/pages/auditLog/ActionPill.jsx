import Pill from '../../components/Pill';
import { formatCode } from '../../utils/format';

const LABEL_AND_TONE_BY_ACTION = {
  'credential.approve': ['Approved credential', 'success'],
  'credential.reject': ['Rejected credential', 'danger'],
  'credential.view': ['Viewed document', 'neutral'],
  'dispute.refund': ['Refunded employer', 'primary'],
  'dispute.release': ['Released to crew', 'success'],
  'dispute.view_chat': ['Viewed dispute chat', 'neutral'],
  'report.dismiss': ['Dismissed report', 'primary'],
  'report.remove_content': ['Removed content', 'danger'],
  'report.suspend_user': ['Removed content', 'danger'],
  'report.view_photo': ['Viewed reported photo', 'neutral'],
  'transfer.approve_retry': ['Approved another attempt', 'warning'],
  'transfer.confirm': ['Confirmed payment', 'success'],
  'transfer.correct_account': ['Corrected bank details', 'warning'],
  'transfer.correct_result': ['Corrected result to paid', 'warning'],
  'transfer.download_again': ['Downloaded export again', 'neutral'],
  'transfer.export': ['Exported transfers', 'primary'],
  'transfer.mark_failed': ['Marked transfer failed', 'danger'],
  'transfer.mark_paid': ['Marked transfer paid', 'success'],
  'transfer.mark_returned': ['Transfer came back', 'danger'],
  'transfer.return': ['Returned payment', 'warning'],
  'user.suspend': ['Suspended member', 'danger'],
  'user.unsuspend': ['Lifted suspension', 'success'],
};

export default function ActionPill({ action }) {
  const [label, tone] = LABEL_AND_TONE_BY_ACTION[action] ?? [formatCode(action), 'neutral'];
  return <Pill tone={tone}>{label}</Pill>;
}
