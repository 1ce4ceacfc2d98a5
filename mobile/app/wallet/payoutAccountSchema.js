import { object, string } from 'yup';

import { createMessage, shortTextRule } from '../../components/form';

function createRuleForFormat(format, requiredMessageKey) {
  const message = createMessage(requiredMessageKey);
  return shortTextRule.when('format', { is: format, then: (rule) => rule.required(message) });
}

/** The server checks the numbers themselves. */
export const payoutAccountSchema = object({
  format: string(),
  holderName: shortTextRule.required(),
  iban: createRuleForFormat('iban', 'wallet.account.ibanRequired'),
  accountNumber: createRuleForFormat('accountNumber', 'wallet.account.accountNumberRequired'),
  bankCode: createRuleForFormat('accountNumber', 'wallet.account.bankCodeRequired'),
});

/** @returns {import('../../services/api/schema').PayoutAccountInput} */
export function buildPayoutAccountInput({ format, holderName, iban, accountNumber, bankCode }) {
  if (format !== 'iban') return { holderName, accountNumber, bankCode };
  // Statements print the label before the number, and users copy both.
  return { holderName, iban: iban.replace(/^IBAN /i, '') };
}
