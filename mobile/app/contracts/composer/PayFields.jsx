import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  DateRangeField,
  FieldRow,
  InlineSelect,
  MoneyField,
  StepperField,
} from '../../../components/form';
import { useCatalog } from '../../catalog/queries';
import { getDefaultQuantity, getMonthEndDate, hasQuantity, MAX_QUANTITY } from './offerForm';

const RATE_UNITS = ['day', 'hour', 'month', 'fixed'];
const END_DATE_SOURCES = ['startDate', 'rateUnit'];
const DAY_COUNT_SOURCES = ['startDate', 'endDate', 'partTime'];

/** Refills the end of a monthly period and the quantity after the user edits a field that they follow. */
function updateDerivedValues(form, values, changedName) {
  const options = { shouldValidate: form.formState.isSubmitted };
  if (values.rateUnit === 'month' && values.startDate && END_DATE_SOURCES.includes(changedName)) {
    form.setValue('endDate', getMonthEndDate(values.startDate), options);
  }
  if (changedName === 'rateUnit' || (values.rateUnit === 'day' && DAY_COUNT_SOURCES.includes(changedName))) {
    form.setValue('quantity', getDefaultQuantity(values), options);
  }
}

/** @param {{form: import('react-hook-form').UseFormReturn, minDate: string}} props */
export default function PayFields({ form, minDate }) {
  const { t } = useTranslation();
  const { currencies } = useCatalog();
  const { control } = form;
  const [currency, rateUnit] = useWatch({ control, name: ['currency', 'rateUnit'] });

  useEffect(() => {
    const subscription = form.watch((values, { name, type }) => {
      if (type === 'change') updateDerivedValues(form, values, name);
    });
    return subscription.unsubscribe;
  }, [form]);

  function revalidateRate() {
    if (form.formState.isSubmitted) form.trigger('rate');
  }

  const currencySelect = (
    <InlineSelect
      control={control}
      name="currency"
      label={t('contracts.composer.currency')}
      options={currencies.map(({ code }) => ({ value: code, label: code }))}
      onChange={revalidateRate}
    />
  );

  return (
    <>
      <DateRangeField control={control} startName="startDate" endName="endDate" minDate={minDate} />
      <ChoiceField
        scroll
        control={control}
        name="rateUnit"
        label={t('contracts.composer.rateUnit')}
        hint={rateUnit === 'month' ? t('contracts.composer.monthHint') : undefined}
        options={RATE_UNITS.map((value) => ({ value, label: t(`contracts.composer.rateUnits.${value}`) }))}
      />
      <FieldRow>
        <MoneyField
          control={control}
          name="rate"
          label={t('contracts.terms.rate', { context: rateUnit })}
          currency={currency}
          trailing={currencySelect}
        />
        {hasQuantity(rateUnit) ? (
          <StepperField
            control={control}
            name="quantity"
            label={t('contracts.terms.quantity', { context: rateUnit })}
            min={1}
            max={MAX_QUANTITY}
          />
        ) : null}
      </FieldRow>
    </>
  );
}
