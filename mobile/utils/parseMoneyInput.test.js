import openApi from '../../server/openapi.json';
import { formatMoney } from './money';
import { formatMoneyInput, parseMoneyInput } from './parseMoneyInput';

describe('parseMoneyInput', () => {
  it.each([
    ['19.99', 1999],
    ['150,5', 15050],
    ['1 500', 150000],
    ['1\u202f500', 150000],
    ['1,500.00', 150000],
    ['1.500,00', 150000],
    ['1’500.50', 150050],
    ['1,000,000', 100000000],
    ['.5', 50],
    ['180.', 18000],
    ['180,-', 18000],
    ['１８０', 18000],
    ['\u200e180\n', 18000],
  ])('parses %j as %i minor units', (text, expectedAmountMinor) => {
    expect(parseMoneyInput(text, 'EUR')).toEqual({ amountMinor: expectedAmountMinor, error: null });
  });

  it.each([
    ['€180', 'EUR', 18000],
    ['180 €', 'EUR', 18000],
    ['EUR 180', 'EUR', 18000],
    ['180eur', 'EUR', 18000],
    ['180 Euros', 'EUR', 18000],
    ['1.500,00\u00a0€', 'EUR', 150000],
    ['$180 USD', 'USD', 18000],
    ['$180', 'AUD', 18000],
    ['Fr. 180.–', 'CHF', 18000],
    ['R1 800', 'ZAR', 180000],
    ['¥25,000', 'JPY', 25000],
  ])('parses %j in %s as %i minor units', (text, currency, expectedAmountMinor) => {
    expect(parseMoneyInput(text, currency)).toEqual({ amountMinor: expectedAmountMinor, error: null });
  });

  it.each(openApi.components.schemas.Currency.enum)('parses a formatted amount of %s', (currency) => {
    expect(parseMoneyInput(formatMoney(123456, currency), currency).amountMinor).toBe(123456);
  });

  it.each([
    ['$180', 'EUR'],
    ['180 GBP', 'EUR'],
    ['€180 USD', 'EUR'],
    ['A$180', 'USD'],
  ])('rejects %j in %s as another currency', (text, currency) => {
    expect(parseMoneyInput(text, currency)).toEqual({ amountMinor: null, error: 'otherCurrency' });
  });

  it.each([
    ['0', 'notPositive'],
    ['-5', 'notPositive'],
    ['−€5', 'notPositive'],
    ['€-5', 'notPositive'],
    [' ', 'invalid'],
    ['€', 'invalid'],
    ['1e3', 'invalid'],
    ['2k', 'invalid'],
    ['180-200', 'invalid'],
    ['180.-200', 'invalid'],
    ['.', 'invalid'],
    ['1,50,0', 'invalid'],
    ['1,500,00', 'invalid'],
    ['1.500', 'ambiguous'],
    ['€1,500', 'ambiguous'],
    ['0.125', 'tooManyDecimals'],
    ['1000000.01', 'tooLarge'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseMoneyInput(text, 'EUR')).toEqual({ amountMinor: null, error: expectedError });
  });

  it('rejects a fraction in a currency without minor units', () => {
    expect(parseMoneyInput('250.5', 'JPY').error).toBe('wholeOnly');
  });
});

describe('formatMoneyInput', () => {
  it.each([
    [18000, 'EUR', '180'],
    [15050, 'EUR', '150.50'],
    [5, 'EUR', '0.05'],
    [25000, 'JPY', '25000'],
  ])('formats %i minor units of %s as %j', (amountMinor, currency, expectedText) => {
    expect(formatMoneyInput(amountMinor, currency)).toBe(expectedText);
  });
});
