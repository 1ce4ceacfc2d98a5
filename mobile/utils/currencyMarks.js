// The symbols and names that people write beside an amount, in lower case. Several currencies share some.
const CURRENCY_MARKS = {
  EUR: ['€', 'euro', 'euros'],
  USD: ['$', 'us$', 'dollar', 'dollars'],
  GBP: ['£', 'pound', 'pounds'],
  AUD: ['$', 'a$', 'au$', 'dollar', 'dollars'],
  NZD: ['$', 'nz$', 'dollar', 'dollars'],
  CAD: ['$', 'c$', 'ca$', 'dollar', 'dollars'],
  CHF: ['fr', 'sfr', 'franc', 'francs'],
  AED: ['dh', 'dhs', 'dirham', 'dirhams'],
  ZAR: ['r', 'rand'],
  JPY: ['¥', '円', 'yen'],
};

/** Returns the codes of the currencies that `mark`, a symbol, name or code in any case, can stand for. */
export function findCurrencies(mark) {
  return Object.keys(CURRENCY_MARKS).filter(
    (code) => code === mark.toUpperCase() || CURRENCY_MARKS[code].includes(mark.toLowerCase()),
  );
}
