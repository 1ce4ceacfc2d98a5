import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import { Field } from '../../components/form';
import ListRow from '../../components/ListRow';
import Note from '../../components/Note';
import QueryView from '../../components/QueryView';
import Sheet from '../../components/Sheet';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { formatSiteTimestamp } from './formatting';
import { useCheckInDetail } from './queries';
import RuleList from './RuleList';

function DetailRow({ label, value }) {
  const trailing = (
    <Text variant="label" align="right">
      {value}
    </Text>
  );
  return <ListRow compact title={label} titleColor="textSecondary" trailing={trailing} />;
}

/**
 * One entry of the log, with the rule text that the visitor accepted.
 *
 * @param {{siteId: string, checkIn: import('../../services/api/schema').CheckInSummary, onClose: () => void}} props
 */
export default function VisitSheet({ siteId, checkIn, onClose }) {
  const { t } = useTranslation();
  const query = useCheckInDetail(siteId, checkIn.id);
  const { visitorName, company, role, inAt, outAt } = query.data ?? checkIn;
  return (
    <Sheet visible onClose={onClose} title={visitorName}>
      <Card divided>
        {company ? <DetailRow label={t('sites.filters.company')} value={company} /> : null}
        <DetailRow label={t('sites.checkIn.role')} value={role} />
        <DetailRow label={t('sites.log.in')} value={formatSiteTimestamp(inAt)} />
        <DetailRow
          label={t('sites.log.out')}
          value={outAt ? formatSiteTimestamp(outAt) : t('sites.log.stillOnSite')}
        />
      </Card>
      <QueryView query={query} skeleton={<Skeleton height={160} />}>
        {({ rules }) =>
          rules.length > 0 ? (
            <Field label={t('sites.log.acceptedRules')}>
              <RuleList rules={rules} />
            </Field>
          ) : (
            <Note tone="neutral">{t('sites.log.noRules')}</Note>
          )
        }
      </QueryView>
    </Sheet>
  );
}
