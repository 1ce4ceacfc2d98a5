import { differenceInSeconds, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import MetaItem from '../../components/MetaItem';
import TextButton from '../../components/TextButton';
import { useNow } from '../../utils/useNow';

/** @param {{resendAt: string, disabled: boolean, onPress: () => void}} props Counts down until `resendAt`. */
export default function ResendButton({ resendAt, disabled, onPress }) {
  const { t } = useTranslation();
  const secondsLeft = differenceInSeconds(parseISO(resendAt), useNow(1000));
  if (secondsLeft <= 0) {
    return (
      <TextButton inline icon="refresh" label={t('auth.code.resend')} disabled={disabled} onPress={onPress} />
    );
  }

  const time = `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`;
  return <MetaItem icon="time-outline" label={t('auth.code.resendIn', { time })} />;
}
