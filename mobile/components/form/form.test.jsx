import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { object } from 'yup';

import { ApiError } from '../../services/api/ApiError';
import { syncServerClock } from '../../services/serverClock';
import { pressButton, renderScreen } from '../../test';
import Button from '../Button';
import {
  applyServerErrors,
  createIntegerRule,
  createMoneyRule,
  createTextRule,
  DateField,
  FormError,
  LocationField,
  MoneyField,
  shortTextRule,
  StepperField,
  TagsField,
  TextField,
  TimeField,
  useFormDraft,
  useValidatedForm,
} from '.';

/** Renders a form with one field, named `value` and labeled "Value". */
async function renderField(
  FieldComponent,
  { rule, initialValue = '', serverError, permissions, ...fieldProps } = {},
) {
  const onSave = jest.fn();
  const schema = object(rule ? { value: rule } : {});

  function FormScreen() {
    const form = useValidatedForm(schema, { value: initialValue, currency: 'EUR' });
    const clearDraft = useFormDraft('test', form);
    const handleSave = form.handleSubmit(({ value }) => {
      if (serverError) return applyServerErrors(form, new ApiError(serverError));
      clearDraft();
      return onSave(value);
    });
    return (
      <>
        <FieldComponent control={form.control} name="value" label="Value" {...fieldProps} />
        <FormError control={form.control} />
        <Button label="Save" onPress={handleSave} />
      </>
    );
  }

  async function submitForm() {
    await pressButton('Save');
    await waitFor(() => expect(onSave).toHaveBeenCalled());
    return onSave.mock.lastCall[0];
  }

  return { submitForm, ...(await renderScreen(FormScreen, { permissions })) };
}

function typeValue(text) {
  fireEvent.changeText(screen.getByLabelText('Value'), text);
}

it('counts an emoji as one character', async () => {
  const { submitForm } = await renderField(TextField, { rule: createTextRule(2), limit: 2 });
  typeValue('🛥🌊');
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  expect(await submitForm()).toBe('🛥🌊');
});

it.each(['1,5', '1.5'])('rejects the fraction %s in a stepper', async (text) => {
  await renderField(StepperField, { rule: createIntegerRule(1, 99), initialValue: null });
  typeValue(text);
  await pressButton('Save');
  expect(await screen.findByText('Enter a whole number from 1 to 99.')).toBeOnTheScreen();
});

it('finds a port by its name and country', async () => {
  await renderField(LocationField, { initialValue: null });
  await pressButton('Value');
  fireEvent.changeText(await screen.findByLabelText('Search ports'), 'antibes, fr ');
  expect(await screen.findByRole('radio', { name: /^Antibes/ })).toBeOnTheScreen();
  expect(screen.queryByText(/^Use “/)).toBeNull();
});

it('collapses the whitespace of a pasted short text', async () => {
  const { submitForm } = await renderField(TextField, { rule: shortTextRule });
  typeValue(' Capt.  Hanna\nBerg ');
  expect(await submitForm()).toBe('Capt. Hanna Berg');
});

it('shows the parsed amount', async () => {
  await renderField(MoneyField, { currency: 'EUR' });
  typeValue('1 500');
  expect(await screen.findByText('That’s €1,500.00.')).toBeOnTheScreen();
});

it('rejects an ambiguous amount with the cause', async () => {
  await renderField(MoneyField, { currency: 'EUR', rule: createMoneyRule(), initialValue: '1.500' });
  await pressButton('Save');
  expect(await screen.findByText(/could be read two ways/)).toBeOnTheScreen();
});

it.each([
  ['830', '08:30'],
  ['1745', '17:45'],
])('formats the typed time %s as %s', async (text, expectedTime) => {
  const { submitForm } = await renderField(TimeField);
  typeValue(text);
  expect(await submitForm()).toBe(expectedTime);
});

it('finds a tag by its synonym', async () => {
  const { submitForm } = await renderField(TagsField, { kind: 'roles', initialValue: [] });
  await pressButton('Add to Value');
  fireEvent.changeText(await screen.findByLabelText('Search roles'), 'SKIPPER');
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Done');
  expect(await submitForm()).toEqual(['captain']);
});

it('reaches a date ten years ahead through the year grid', async () => {
  syncServerClock('2027-03-01T12:00:00Z');
  const { submitForm } = await renderField(DateField, { initialValue: null });
  await pressButton('Value');
  await pressButton('March 2027, choose a year');
  fireEvent.press(screen.getByLabelText('2037'));
  await pressButton('Tuesday 10 March 2037');
  expect(await submitForm()).toBe('2037-03-10');
});

describe('LocationField', () => {
  it('turns the device location into the nearest port', async () => {
    const { submitForm } = await renderField(LocationField, { initialValue: null });
    await pressButton('Value');
    await pressButton('Use my location');
    await screen.findByLabelText(/^Value: Antibes/);
    expect(await submitForm()).toEqual({ portCode: 'antibes' });
  });

  it.each(['denied', 'blocked'])('offers the system settings when location is %s', async (location) => {
    const { adapters } = await renderField(LocationField, {
      initialValue: null,
      permissions: { location },
    });
    await pressButton('Value');
    await pressButton('Use my location');
    fireEvent.press(await screen.findByText('Open settings'));
    expect(adapters.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('warns that free text is left out of searches by distance', async () => {
    await renderField(LocationField, { initialValue: null });
    await pressButton('Value');
    fireEvent.changeText(screen.getByLabelText('Search ports'), 'Lake Bled');
    fireEvent.press(screen.getByLabelText('Use “Lake Bled”'));
    expect(await screen.findByText(/won’t show up in searches by distance/)).toBeOnTheScreen();
  });
});

describe('applyServerErrors', () => {
  it('shows a field error with its limit', async () => {
    const fields = { value: { code: 'string_too_long', limit: 4000 } };
    await renderField(TextField, { serverError: { code: 'validation_failed', fields } });
    await pressButton('Save');
    expect(await screen.findByText('Use 4,000 characters or fewer.')).toBeOnTheScreen();
  });

  it('shows any other failure and keeps the text', async () => {
    await renderField(TextField, { serverError: { code: 'timeout' } });
    typeValue('Relief chef');
    await pressButton('Save');
    expect(await screen.findByText(/connection is too slow/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('Relief chef');
  });
});

describe('useFormDraft', () => {
  it('restores unsaved text', async () => {
    await renderField(TextField);
    typeValue('Relief chef');
    await screen.unmountAsync();
    await renderField(TextField);
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('Relief chef');
  });

  it('restores nothing after a save', async () => {
    const { submitForm } = await renderField(TextField);
    typeValue('Relief chef');
    await submitForm();
    await screen.unmountAsync();
    await renderField(TextField);
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('');
  });
});
