import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {
  applyServerErrors,
  createMessage,
  FormError,
  longTextRule,
  TextField,
  useDiscardGuard,
  useValidatedForm,
} from '../../components/form';
import Header from '../../components/Header';
import Note from '../../components/Note';
import Screen from '../../components/Screen';
import { useCreateReport } from './queries';
import ReasonField from './ReasonField';

const reportSchema = object({
  reason: string().required(createMessage('moderation.report.reasonRequired')),
  details: longTextRule.when('reason', {
    is: 'other',
    then: (rule) => rule.required(createMessage('moderation.report.detailsRequired')),
  }),
});

export default function ReportScreen({ navigation, route }) {
  const { targetType, targetId } = route.params;
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const form = useValidatedForm(reportSchema, { reason: '', details: '' });
  const { control, formState } = form;
  const [reason, details] = useWatch({ control, name: ['reason', 'details'] });
  useDiscardGuard(details !== '' && !createReport.isSuccess);

  const handleSend = form.handleSubmit(async (values) => {
    try {
      await createReport.mutateAsync({ targetType, targetId, ...values });
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const header = <Header leading="close" title={t(`moderation.report.title.${targetType}`)} />;

  if (createReport.isSuccess) {
    return (
      <Screen scroll background="surface" header={header}>
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={t('moderation.report.sentTitle')}
          message={t('moderation.report.sentMessage')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <FormError control={control} summary />
      <Button label={t('moderation.report.submit')} loading={formState.isSubmitting} onPress={handleSend} />
    </>
  );
  return (
    <Screen scroll background="surface" header={header} footer={footer}>
      <ReasonField control={control} />
      <TextField
        control={control}
        name="details"
        label={t('moderation.report.details')}
        placeholder={t('moderation.report.detailsPlaceholder')}
        optional={reason !== 'other'}
        multiline
      />
      <Note icon="lock-closed-outline">{t('moderation.report.privacy')}</Note>
    </Screen>
  );
}
