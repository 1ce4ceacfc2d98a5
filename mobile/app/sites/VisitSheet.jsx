import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import { Field } from '../../components/form';
import ListRow from '../../components/ListRow';
import Note from '../../components/Note';
import QueryView from '../../components/QueryView';
import Sheet from '../../components/Sheet';
import { formatSiteTimestamp } from './formatting';
import { useCheckInDetail } from './queries';
import RuleList from './RuleList';

/**
 * One entry of the log, with the rule text that the visitor accepted.
 *
 * @param {{siteId: string, checkIn: import('../../services/api/schema').CheckInSummary, onClose: () => void}} props
 */
export default function VisitSheet({ siteId, checkIn, onClose }) {
  const { t } = useTranslation();
  const query = useCheckInDetail(siteId, checkIn.id);
  return (
    <Sheet visible onClose={onClose} title={checkIn.visitorName}>
      <QueryView query={query}>
        {({ company, role, inAt, outAt, rules }) => (
          <>
            <Card divided>
              {company ? <ListRow compact title={t('sites.filters.company')} trailing={company} /> : null}
              <ListRow compact title={t('sites.checkIn.role')} trailing={role} />
              <ListRow compact title={t('sites.log.in')} trailing={formatSiteTimestamp(inAt)} />
              <ListRow
                compact
                title={t('sites.log.out')}
                trailing={outAt ? formatSiteTimestamp(outAt) : t('sites.log.stillOnSite')}
              />
            </Card>
            {rules.length > 0 ? (
              <Field label={t('sites.log.acceptedRules')}>
                <RuleList rules={rules} />
              </Field>
            ) : (
              <Note tone="neutral">{t('sites.log.noRules')}</Note>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
