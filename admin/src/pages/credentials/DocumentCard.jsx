import { FileImage, FileText } from 'lucide-react';
import Card from '../../components/Card';
import CredentialStatePill from '../../components/CredentialStatePill';
import QueryState from '../../components/QueryState';
import { useCatalog } from '../../services/catalog';
import { getCredentialFileUrl } from '../../services/credentials';
import { useFile } from '../../services/files';
import { formatDateTime, formatFileSize } from '../../utils/format';
import DocumentSkeleton from './DocumentSkeleton';
import DocumentViewer from './DocumentViewer';

export default function DocumentCard({ credential }) {
  const { getLicenseLabel } = useCatalog();
  const fileQuery = useFile(getCredentialFileUrl(credential));
  const label = getLicenseLabel(credential.type);
  const isPdf = credential.contentType === 'application/pdf';

  return (
    <Card isFlush className="flex flex-col max-xl:h-160">
      <div className="flex items-center gap-3 border-b border-border px-4 py-3.5">
        <span className="grid size-10 shrink-0 place-items-center rounded-[10px] bg-primary-soft text-primary-text">
          {isPdf ? <FileText size={20} /> : <FileImage size={20} />}
        </span>
        <div className="min-w-0 flex-1">
          <h2 className="text-base/5.5 font-semibold">{label}</h2>
          <p className="text-meta text-secondary">
            {isPdf ? 'PDF' : 'Photo'} · {formatFileSize(credential.sizeBytes)} · sent{' '}
            {formatDateTime(credential.submittedAt)}
          </p>
        </div>
        <CredentialStatePill credential={credential} />
      </div>
      <QueryState query={fileQuery} skeleton={<DocumentSkeleton />}>
        {(file) => (
          <DocumentViewer file={file} isPdf={isPdf} label={`${label} of ${credential.holder.name}`} />
        )}
      </QueryState>
    </Card>
  );
}
