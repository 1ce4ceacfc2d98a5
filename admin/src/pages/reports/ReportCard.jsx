import { Flag } from 'lucide-react';
import BlobImage from '../../components/BlobImage';
import Card from '../../components/Card';
import CardSection from '../../components/CardSection';
import Pill from '../../components/Pill';
import UserLink from '../../components/UserLink';
import { useFile } from '../../services/files';
import { formatDateTime } from '../../utils/format';
import { LABEL_BY_REASON } from './labels';

export default function ReportCard({ report }) {
  const { data: photo } = useFile(report.contentPhotoUrl);
  return (
    <Card className="overflow-y-auto">
      <div className="flex flex-wrap items-center justify-between gap-2">
        <div>
          <h2 className="text-base font-semibold">Reported {report.targetType}</h2>
          <p className="text-meta text-secondary">As it was when reported</p>
        </div>
        <Pill tone="warning" icon={Flag}>
          {LABEL_BY_REASON[report.reason]}
        </Pill>
      </div>
      <blockquote className="mt-3 space-y-3 rounded-xl bg-surface-muted p-4">
        <p className="text-[15px]/5.5 whitespace-pre-wrap wrap-anywhere">{report.contentText}</p>
        {photo && <BlobImage blob={photo} alt="Reported photo" className="max-h-96 rounded-[10px]" />}
      </blockquote>
      <CardSection title="Reported by">
        <UserLink user={report.reporter} caption={formatDateTime(report.createdAt)} />
        {report.details && <p className="mt-3 whitespace-pre-wrap wrap-anywhere">{report.details}</p>}
      </CardSection>
    </Card>
  );
}
