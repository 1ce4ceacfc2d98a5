import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  applyServerErrors,
  FormError,
  SwitchField,
  TextField,
  useDiscardGuard,
  useFormDraft,
  useValidatedForm,
} from '../../../components/form';
import Note from '../../../components/Note';
import OnlineButton from '../../../components/OnlineButton';
import Screen from '../../../components/Screen';
import UserRow from '../../../components/UserRow';
import { MAX_LONG_TEXT_LENGTH } from '../../../config/limits';
import { getFirstName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/queries';
import { createBlankValues } from '../../jobs/form/jobForm';
import { useManagedOrganizations } from '../../organizations/queries';
import { useViewerPort } from '../../search/useSearch';
import {
  EMPTY_VALUES,
  getContractValues,
  getEarliestStartDate,
  getJobValues,
  offerSchema,
} from './offerForm';
import PayFields from './PayFields';
import QuoteCard from './QuoteCard';
import QuoteTotals from './QuoteTotals';
import QuoteWarning from './QuoteWarning';
import ScopeFields from './ScopeFields';
import { useLiveQuote } from './useLiveQuote';
import { useSendOffer } from './useSendOffer';

/**
 * @param {object} props
 * @param {React.ReactElement} props.header
 * @param {import('./offerForm').OfferKind} props.kind
 * @param {import('../../../services/api/schema').UserSummary} props.recipient
 * @param {import('../../../services/api/schema').ContractDetail} [props.contract] For every kind but `new`.
 * @param {import('../../../services/api/schema').OfferJob[]} [props.jobs] For the kind `new`.
 * @param {string} [props.initialJobId]
 */
export default function OfferForm({ header, kind, recipient, contract, jobs = [], initialJobId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const viewerPort = useViewerPort();
  const managedOrganizations = useManagedOrganizations().data?.items ?? [];
  const findJob = (jobId) => jobs.find(({ id }) => id === jobId);
  const initialJob = findJob(initialJobId);

  const form = useValidatedForm(offerSchema, {
    ...EMPTY_VALUES,
    authorRole: currentUser.mode,
    currency: createBlankValues(viewerPort).currency,
    ...(initialJob && getJobValues(initialJob, currentUser.id)),
    ...(contract && getContractValues(contract, kind)),
  });
  const { control, formState } = form;
  const values = useWatch({ control });
  const draftSubject = contract ? [contract.id, contract.version] : [recipient.id, initialJobId];
  const clearDraft = useFormDraft(['offer', kind, ...draftSubject].join('.'), form);
  const disableGuard = useDiscardGuard(formState.isDirty, clearDraft);
  const { scope, sendOffer } = useSendOffer({ kind, recipientId: recipient.id, contract });
  const liveQuote = useLiveQuote(values, scope);

  const parties = { viewerRole: values.authorRole, name: getFirstName(recipient.name) };
  const isRenewal = kind === 'renew' || (kind === 'counter' && contract.previousContractId !== null);
  const organization =
    (contract ?? findJob(values.jobId))?.organization ??
    managedOrganizations.find(({ id }) => id === values.organizationId);

  const handleSend = form.handleSubmit(async (validValues) => {
    try {
      await sendOffer(validValues);
    } catch (error) {
      applyServerErrors(form, error, { rateMinor: 'rate', organization_not_managed: 'root.server' });
      return;
    }
    clearDraft();
    disableGuard();
    const isAboveChat = navigation.getState().routes.at(-2)?.name === 'Chat';
    if (kind === 'counter' || isAboveChat) navigation.goBack();
    else navigation.replace('Chat', { userId: recipient.id });
  });

  const footer = (
    <>
      <FormError summary control={control} />
      <QuoteTotals {...liveQuote} {...parties} />
      <OnlineButton
        label={t('contracts.composer.send', { context: kind })}
        offlineMessage={t('contracts.offer.offline')}
        loading={formState.isSubmitting}
        onPress={handleSend}
      />
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={header}
      footer={footer}
      offlineDetail={t('contracts.offer.offline')}
    >
      <UserRow
        user={recipient}
        subtitle={contract ? joinDetails(contract.title, organization?.name) : t('contracts.composer.expiry')}
        style={styles.recipient}
      />
      {initialJobId && !initialJob ? (
        <Note tone="warning" icon="alert-circle">
          {t('contracts.composer.jobUnavailable')}
        </Note>
      ) : null}
      {kind === 'new' ? <ScopeFields form={form} jobs={jobs} /> : null}
      <PayFields form={form} minDate={getEarliestStartDate(isRenewal)} />
      <QuoteWarning {...liveQuote} {...parties} />
      {organization?.commercial ? (
        <Note icon="information-circle">{t('contracts.composer.feeCoverRequired')}</Note>
      ) : (
        <SwitchField
          control={control}
          name="employerCoversFee"
          label={t('contracts.composer.feeCover')}
          hint={t('contracts.composer.feeCoverHint')}
        />
      )}
      <TextField
        multiline
        optional
        control={control}
        name="terms"
        label={t('contracts.terms.terms')}
        placeholder={t('contracts.composer.termsPlaceholder')}
        limit={MAX_LONG_TEXT_LENGTH}
      />
      <QuoteCard {...liveQuote} {...parties} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipient: { marginVertical: -6 },
});
