import { object, string } from 'yup';

import { shortTextRule } from '../../components/form';

function createRuleForFormat(format) {
  return shortTextRule.when('format', { is: format, then: (rule) => rule.required() });
}

/** The server checks the numbers themselves. */
export const payoutAccountSchema = object({
  format: string(),
  holderName: shortTextRule.required(),
  iban: createRuleForFormat('iban'),
  accountNumber: createRuleForFormat('accountNumber'),
  bankCode: createRuleForFormat('accountNumber'),
});

/** @returns {import('../../services/api/schema').PayoutAccountInput} */
export function buildPayoutAccountInput({ format, holderName, iban, accountNumber, bankCode }) {
  if (format !== 'iban') return { holderName, accountNumber, bankCode };
  // Statements print the label before the number, and users copy both.
  return { holderName, iban: iban.replace(/^IBAN /i, '') };
}
