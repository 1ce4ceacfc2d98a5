import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form';
import Pill from '../../components/Pill';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useReferralCodeQuery } from './queries';

const LOOKUP_DELAY_MS = 300;

/** @param {{control: import('react-hook-form').Control, name: string, label: string}} props */
export default function ReferralCodeField({ control, name, label }) {
  const { t } = useTranslation();
  const text = useWatch({ control, name });
  const debouncedText = useDebouncedValue(text, LOOKUP_DELAY_MS);
  const isKnown = useReferralCodeQuery(debouncedText).isSuccess && debouncedText === text;

  return (
    <TextField
      optional
      control={control}
      name={name}
      label={label}
      placeholder={t('onboarding.referralPlaceholder')}
      icon="gift-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      trailing={
        isKnown ? <Pill tone="success" icon="checkmark" label={t('onboarding.referralApplied')} /> : null
      }
    />
  );
}
