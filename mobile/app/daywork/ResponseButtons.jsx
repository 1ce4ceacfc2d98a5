import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import ContractButton from '../applications/ContractButton';
import MessageIconButton from '../chat/MessageIconButton';
import { useContract } from '../contracts/queries';
import { isJobOpen } from '../jobs/jobRules';
import QuickOfferButton from './QuickOfferButton';

/**
 * @param {object} props
 * @param {import('../../services/api/schema').Applicant} props.applicant
 * @param {import('../../services/api/schema').JobDetail} props.job
 */
export default function ResponseButtons({ applicant, job }) {
  const { t } = useTranslation();
  const { data: contract } = useContract(applicant.hired ? applicant.contractId : null);

  function renderMainButton() {
    if (contract?.allowedActions.includes('fund')) {
      return (
        <ContractButton
          size="small"
          application={applicant}
          action="fund"
          label={t('contracts.offer.reviewAndFund')}
        />
      );
    }
    if (applicant.contractId)
      return <ContractButton size="small" variant="outline" application={applicant} />;
    if (!isJobOpen(job)) return <Button disabled size="small" label={t('jobs.detail.notHiring')} />;
    return <QuickOfferButton crew={applicant.crew} job={job} />;
  }

  return (
    <View style={styles.row}>
      <View style={styles.main}>{renderMainButton()}</View>
      <MessageIconButton user={applicant.crew} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  main: { flex: 1 },
});
