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
  ])('parses %j as %i minor units', (text, expectedAmountMinor) => {
    expect(parseMoneyInput(text, 2)).toEqual({ amountMinor: expectedAmountMinor, error: null });
  });

  it.each([
    [' ', 'empty'],
    ['0', 'notPositive'],
    ['-5', 'notPositive'],
    ['1e3', 'invalid'],
    ['.', 'invalid'],
    ['1,50,0', 'invalid'],
    ['1,500,00', 'invalid'],
    ['1.500', 'ambiguous'],
    ['1,500', 'ambiguous'],
    ['0.125', 'tooManyDecimals'],
    ['1000000.01', 'tooLarge'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseMoneyInput(text, 2)).toEqual({ amountMinor: null, error: expectedError });
  });

  it('does not scale a currency without minor units', () => {
    expect(parseMoneyInput('25 000', 0).amountMinor).toBe(25000);
  });

  it('rejects a fraction in a currency without minor units', () => {
    expect(parseMoneyInput('250.5', 0).error).toBe('wholeOnly');
  });
});

describe('formatMoneyInput', () => {
  it.each([
    [18000, 2, '180'],
    [15050, 2, '150.50'],
    [5, 2, '0.05'],
    [25000, 0, '25000'],
  ])('formats %i with exponent %i as %j', (amountMinor, exponent, expectedText) => {
    expect(formatMoneyInput(amountMinor, exponent)).toBe(expectedText);
  });
});
