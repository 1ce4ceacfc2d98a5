import { createLocationInput, createMessage, getAmountText, timeRule } from '../../components/form';
import { createBlankValues, jobSchema } from '../jobs/form/jobForm';
import { trimSeconds } from '../jobs/jobRules';

// A typical deckhand's day rate, suggested to an employer who has not posted a day rate.
const INITIAL_DAY_RATES = {
  AED: '650',
  AUD: '280',
  CAD: '240',
  CHF: '160',
  EUR: '150',
  GBP: '130',
  JPY: '24000',
  NZD: '280',
  USD: '175',
  ZAR: '1500',
};

export const urgentJobSchema = jobSchema
  .pick(['licenseTags', 'location', 'rate', 'currency', 'positions', 'description'])
  .shape({ startTime: timeRule.required(createMessage('daywork.form.startTimeRequired')) });

/**
 * @param {import('../../services/api/schema').UrgentJobDefaults} defaults
 * @param {import('../../services/api/schema').LocationSummary} viewerPort
 */
export function createUrgentJobValues({ rateMinor, startTimes, ...defaults }, viewerPort) {
  const currency = defaults.currency ?? createBlankValues(viewerPort).currency;
  return {
    ...defaults,
    location: createLocationInput(defaults.location),
    startTime: trimSeconds(startTimes[defaults.day]),
    rate: rateMinor ? getAmountText(rateMinor, currency) : (INITIAL_DAY_RATES[currency] ?? ''),
    rateUnit: 'day',
    currency,
    description: '',
  };
}
