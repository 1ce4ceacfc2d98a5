import { Ban, Check, Trash2 } from 'lucide-react';
import Card from '../../components/Card';
import DetailList from '../../components/DetailList';
import DialogButton from '../../components/DialogButton';
import NoteDialog from '../../components/NoteDialog';
import { resolveReport } from '../../services/reports';
import { formatDateTime } from '../../utils/format';
import { SUSPENSION_EFFECT } from '../users/SuspensionButton';
import { LABEL_BY_STATE } from './labels';

const REMOVAL_EFFECTS = {
  profile: 'The headline, bio, photo and earlier vessels are erased. The name stays.',
  organization: 'The page’s text and photo are erased. Its jobs stay.',
  job: 'The job is closed and its text is erased. Its contracts carry on.',
  post: 'The post and its comments are deleted.',
  comment: 'The comment is deleted.',
  community: 'The name and description are erased, and the community leaves the directory.',
  review: 'The review is hidden and no longer counts toward the rating.',
  message: 'The message is erased for both people.',
};

function listDecisions(report) {
  const removalEffect = REMOVAL_EFFECTS[report.targetType];
  const decisions = [
    {
      action: 'dismiss',
      label: 'Dismiss',
      icon: Check,
      variant: 'secondary',
      title: 'Dismiss this report?',
      effect: 'The content stays. The reporter is told that it breaks no rule.',
      successMessage: 'Report dismissed',
    },
    {
      action: 'remove_content',
      label: 'Remove content',
      icon: Trash2,
      variant: 'destructive',
      title: 'Remove this content?',
      effect: `${removalEffect} This cannot be undone.`,
      successMessage: 'Content removed',
    },
    {
      action: 'suspend_user',
      label: 'Remove and suspend',
      icon: Ban,
      variant: 'destructive',
      title: `Suspend ${report.author.name}?`,
      effect: `${SUSPENSION_EFFECT} ${removalEffect}`,
      successMessage: `${report.author.name} is suspended`,
    },
  ];
  return report.author.deletedAt ? decisions.filter(({ action }) => action !== 'suspend_user') : decisions;
}

export default function ReportDecision({ report }) {
  if (report.state !== 'open') {
    return (
      <Card title="Decision">
        <DetailList
          rows={[
            ['Outcome', LABEL_BY_STATE[report.state]],
            ['Decided', formatDateTime(report.resolvedAt)],
          ]}
        />
      </Card>
    );
  }

  return (
    <Card title="Decision">
      <p className="-mt-1.5 text-meta text-secondary">
        It closes every open report of this {report.targetType}.
      </p>
      <div className="mt-3 grid gap-2">
        {listDecisions(report).map(({ action, label, icon, variant, title, effect, successMessage }) => (
          <DialogButton
            key={action}
            variant={variant}
            icon={icon}
            renderDialog={(onClose) => (
              <NoteDialog
                title={title}
                noteLabel="Note for the log"
                confirmLabel={label}
                confirmVariant={variant}
                successMessage={successMessage}
                onConfirm={(note) => resolveReport(report.id, { action, note })}
                onClose={onClose}
              >
                {effect}
              </NoteDialog>
            )}
          >
            {label}
          </DialogButton>
        ))}
      </div>
    </Card>
  );
}
