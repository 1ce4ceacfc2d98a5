import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lazy, object } from 'yup';

import Button from '../../components/Button';
import {
  applyServerErrors,
  createMessage,
  emailRule,
  FormError,
  phoneRule,
  useValidatedForm,
} from '../../components/form';
import Note from '../../components/Note';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { isConnectionError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/errors';
import { useSessionStore } from '../../stores/session';
import { useSignInStore } from '../../stores/signIn';
import { CHANNEL_ICONS } from './channels';
import { useConfigQuery } from './queries';
import RecipientField from './RecipientField';
import { useSendCode } from './signInQueries';

const RECIPIENT_RULES = {
  email: emailRule.required(createMessage('auth.welcome.emailRequired')),
  phone: phoneRule.required(createMessage('auth.welcome.phoneRequired')),
};
const schema = lazy(({ channel }) => object({ [channel]: RECIPIENT_RULES[channel] }));

export default function RecipientForm() {
  const { t } = useTranslation();
  const channels = useConfigQuery().data?.signInChannels ?? ['email'];
  const endReason = useSessionStore((state) => state.endReason);
  const previous = useSignInStore();
  const sendCode = useSendCode();
  const form = useValidatedForm(schema, {
    channel: previous.channel,
    email: '',
    phone: '',
    [previous.channel]: previous.recipient,
  });
  const { control } = form;
  const channel = useWatch({ control, name: 'channel' });

  const handleSubmit = form.handleSubmit((values) =>
    sendCode
      .mutateAsync({ channel, recipient: values[channel] })
      .catch((error) => applyServerErrors(form, error, { recipient: channel })),
  );

  function handleChannelChange(newChannel) {
    form.clearErrors();
    form.setValue('channel', newChannel);
  }

  return (
    <>
      {endReason ? <Note icon="information-circle">{getErrorMessage({ code: endReason })}</Note> : null}
      {channels.length > 1 || channel === 'phone' ? (
        <SegmentedControl
          label={t('auth.welcome.channel')}
          options={Object.entries(CHANNEL_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`auth.welcome.channels.${value}`),
          }))}
          value={channel}
          onChange={handleChannelChange}
        />
      ) : null}
      <RecipientField
        channel={channel}
        control={control}
        name={channel}
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
      />
      <FormError control={control} />
      <Button
        label={t(isConnectionError(sendCode.error) ? 'common.retry' : 'auth.welcome.sendCode')}
        loading={sendCode.isPending}
        onPress={handleSubmit}
      />
      <Text variant="meta" color="textSecondary" align="center">
        {t('auth.welcome.noPassword')}
      </Text>
    </>
  );
}
