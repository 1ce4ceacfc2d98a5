import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  applyServerErrors,
  createMessage,
  FormError,
  longTextRule,
  TextField,
  useGuardedClose,
  useValidatedForm,
} from '../../../components/form';
import OnlineButton from '../../../components/OnlineButton';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { MAX_LONG_TEXT_LENGTH } from '../../../config/limits';
import { formatMoney } from '../../../utils/money';
import { getFirstName } from '../../../utils/names';
import { useContractAction } from '../queries';

const schema = object({ statement: longTextRule.required(createMessage('contracts.statement.required')) });

/**
 * Opens a dispute with its reason, or replies to the one that is open.
 *
 * @param {{contract: import('../../../services/api/schema').ContractDetail, isReply: boolean, onClose: () => void}} props
 */
export default function DisputeSheet({ contract, isReply, onClose }) {
  const { t } = useTranslation();
  const mutation = useContractAction(contract.id, { showErrorToast: false });
  const form = useValidatedForm(schema, { statement: '' });
  const { isDirty, isSubmitting } = form.formState;
  const keyPrefix = isReply ? 'contracts.statement.reply' : 'contracts.statement.open';

  const handleSend = form.handleSubmit(async (body) => {
    try {
      await mutation.mutateAsync({ action: isReply ? 'dispute/reply' : 'dispute', body });
      onClose();
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const handleClose = useGuardedClose(isDirty, onClose);

  const footer = (
    <>
      <FormError control={form.control} />
      <OnlineButton
        variant={isReply ? 'primary' : 'destructive'}
        label={t(`${keyPrefix}.send`)}
        loading={isSubmitting}
        onPress={handleSend}
      />
    </>
  );

  return (
    <Sheet visible title={t(`${keyPrefix}.title`)} onClose={handleClose} footer={footer}>
      <Text color="textSecondary">
        {t(`${keyPrefix}.explanation`, {
          context: contract.viewerRole,
          name: getFirstName(contract.otherParty.name),
          amount: formatMoney(contract.amountMinor, contract.currency),
        })}
      </Text>
      <TextField
        multiline
        control={form.control}
        name="statement"
        label={t('contracts.statement.label')}
        placeholder={t('contracts.statement.placeholder')}
        limit={MAX_LONG_TEXT_LENGTH}
      />
    </Sheet>
  );
}
