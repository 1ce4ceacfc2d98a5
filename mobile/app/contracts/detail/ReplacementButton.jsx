import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from '../../../components/ActionSheet';
import Button from '../../../components/Button';
import { formatDateRange, getToday } from '../../../utils/dates';

/**
 * Lists the ways to hire someone else for the remaining days of `contract`.
 *
 * @param {{contract: import('../../../services/api/schema').ContractDetail}} props
 */
export default function ReplacementButton({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { jobId, endDate } = contract;
  const startDate = contract.startDate > getToday() ? contract.startDate : getToday();
  // A disputed contract keeps its position, so the replacement needs a job of its own.
  const holdsPosition = contract.state === 'disputed';
  const title = t('contracts.replacement.title');

  function createAction(name, icon, onPress) {
    const description = t(`contracts.replacement.${name}Hint`, {
      dates: formatDateRange(startDate, endDate),
    });
    return { label: t(`contracts.replacement.${name}`), description, icon, onPress };
  }

  function openJobForm() {
    navigation.navigate('PostJob', {
      duplicateOfJobId: jobId,
      overrides: { startDate, endDate, positions: 1 },
    });
  }

  const jobAction = holdsPosition
    ? createAction('repost', 'copy-outline', openJobForm)
    : createAction('applicants', 'people-outline', () => navigation.navigate('Applicants', { jobId }));
  const actions = [
    jobId !== null && jobAction,
    createAction('urgent', 'flash-outline', () =>
      navigation.navigate('UrgentDaywork', { overrides: { positions: 1 } }),
    ),
    createAction('search', 'search-outline', () => navigation.popTo('Tabs', { screen: 'Crew' })),
  ];

  return (
    <>
      <Button icon="person-add-outline" label={title} onPress={() => setIsSheetOpen(true)} />
      <ActionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}
