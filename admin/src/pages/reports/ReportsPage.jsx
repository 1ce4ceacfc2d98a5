import { Flag } from 'lucide-react';
import { useState } from 'react';
import FilterChips from '../../components/FilterChips';
import Page from '../../components/Page';
import Queue from '../../components/Queue';
import { useQueueCounts } from '../../services/counts';
import { fetchReports } from '../../services/reports';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatCode } from '../../utils/format';
import AuthorCard from './AuthorCard';
import { LABEL_BY_REASON, LABEL_BY_STATE } from './labels';
import ReportCard from './ReportCard';
import ReportDecision from './ReportDecision';

const STATE_OPTIONS = Object.entries(LABEL_BY_STATE).map(([value, label]) => ({ value, label }));
const EMPTY_QUEUE = {
  icon: Flag,
  title: 'No open reports',
  message: 'Anything that members report appears here.',
};
const NO_DECISIONS = { icon: Flag, title: 'None yet', message: 'No report has had this outcome.' };

function describeReport({ author, targetType, reason, createdAt }) {
  return { user: author, caption: `${formatCode(targetType)} · ${LABEL_BY_REASON[reason]}`, createdAt };
}

export default function ReportsPage() {
  const [state, setState] = useState('open');
  const counts = useQueueCounts();
  const query = usePagedQuery({
    queryKey: ['reports', state],
    fetchPage: (cursor) => fetchReports({ state, cursor }),
  });

  return (
    <Page title="Reports" subtitle={counts && `${counts.reports || 'None'} waiting`}>
      <FilterChips label="State" options={STATE_OPTIONS} value={state} onChange={setState} />
      <Queue
        key={state}
        label="Reports"
        query={query}
        empty={state === 'open' ? EMPTY_QUEUE : NO_DECISIONS}
        describeItem={describeReport}
      >
        {(report) => (
          <>
            <ReportCard report={report} />
            <div className="flex min-h-0 flex-col gap-4">
              <AuthorCard author={report.author} />
              <ReportDecision report={report} />
            </div>
          </>
        )}
      </Queue>
    </Page>
  );
}
