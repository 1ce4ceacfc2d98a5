import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getAmountMinor,
  InlineSelect,
  MoneyField,
  SelectField,
  StepperField,
} from '../../../components/form';
import ListRow from '../../../components/ListRow';
import Switch from '../../../components/Switch';
import Text from '../../../components/Text';
import { getCurrencySymbol } from '../../../utils/money';
import { useIsLargeText } from '../../../utils/useIsLargeText';
import { useCatalog } from '../../catalog/queries';
import { useManagedOrganizations } from '../../organizations/queries';
import { MAX_POSITIONS } from './jobForm';
import PayoutLine from './PayoutLine';

const RATE_UNITS = ['hour', 'day', 'month', 'fixed'];

/** @param {{form: import('react-hook-form').UseFormReturn, hasFixedUnit?: boolean}} props */
export default function PayFields({ form: { control, getFieldState, trigger }, hasFixedUnit = false }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { currencies } = useCatalog();
  const [rate, rateUnit, currency, organizationId] = useWatch({
    control,
    name: ['rate', 'rateUnit', 'currency', 'organizationId'],
  });
  const { field: feeField } = useController({ control, name: 'employerCoversFee' });
  const organizations = useManagedOrganizations().data?.items ?? [];
  const isCommercial = organizations.some(({ id, commercial }) => id === organizationId && commercial);
  const employerCoversFee = isCommercial || feeField.value;
  const isRateWide = isLargeText || rateUnit === 'month' || getCurrencySymbol(currency).length > 1;

  /** A rate such as `$180` is valid in one currency only. */
  function handleCurrencyChange() {
    if (getFieldState('rate').invalid) trigger('rate');
  }

  const unitSelect = hasFixedUnit ? (
    <Text variant="bodySmall" color="textSecondary">
      {t(`common.rateUnit.${rateUnit}`)}
    </Text>
  ) : (
    <InlineSelect
      control={control}
      name="rateUnit"
      label={t('jobs.form.rateUnit')}
      options={RATE_UNITS.map((value) => ({ value, label: t(`common.rateUnit.${value}`) }))}
    />
  );

  return (
    <>
      <View style={styles.group}>
        <View style={styles.row}>
          <MoneyField
            control={control}
            name="rate"
            label={t('jobs.form.rate')}
            currency={currency}
            trailing={unitSelect}
            style={isRateWide ? styles.fullWidth : styles.halfWidth}
          />
          <StepperField
            control={control}
            name="positions"
            label={t('jobs.form.positions')}
            min={1}
            max={MAX_POSITIONS}
            style={styles.halfWidth}
          />
        </View>
        <PayoutLine
          rateMinor={getAmountMinor(rate, currency)}
          currency={currency}
          rateUnit={rateUnit}
          employerCoversFee={employerCoversFee}
        />
      </View>
      <SelectField
        control={control}
        name="currency"
        label={t('jobs.form.currency')}
        icon="cash-outline"
        options={currencies.map(({ code }) => ({ value: code, label: code }))}
        onChange={handleCurrencyChange}
      />
      <ListRow
        title={t('jobs.form.coverFee')}
        subtitle={t(isCommercial ? 'jobs.form.coverFeeCommercial' : 'jobs.form.coverFeeHint')}
        action={
          <Switch
            label={t('jobs.form.coverFee')}
            value={employerCoversFee}
            disabled={isCommercial}
            onValueChange={feeField.onChange}
          />
        }
        style={styles.fee}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: 158 },
  fee: { marginVertical: -6 },
});
