import { array, boolean, object, string } from 'yup';

import { createMessage, dateRule, phoneRule, shortTextRule } from '../../components/form';
import { countCodePoints } from '../../utils/countCodePoints';

// The server enforces the same limits.
export const MAX_RULE_COUNT = 30;
export const MAX_ROLE_COUNT = 20;
export const MAX_DOCUMENT_COUNT = 20;
const MAX_RULE_LENGTH = 500;
const LIST_MARKER = /^\s*(\d+[.)]|[-*•])\s+/;

/** Splits a pasted list into one rule per line, without its numbers or bullets. */
export function splitRules(text) {
  return text
    .split('\n')
    .map((line) => line.replace(LIST_MARKER, '').trim())
    .filter(Boolean);
}

const ruleTextRule = string().test(
  'length',
  createMessage('form.tooLong', { limit: MAX_RULE_LENGTH }),
  (text) => splitRules(text).every((rule) => countCodePoints(rule) <= MAX_RULE_LENGTH),
);

export const siteSchema = object({
  name: shortTextRule.required(createMessage('sites.editor.nameRequired')),
  organizationId: string().nullable(),
  timeZone: string().required(),
  rules: array(object({ text: ruleTextRule })),
  roles: array(string()).when('newRole', ([newRole], rule) =>
    newRole ? rule : rule.min(1, createMessage('sites.editor.rolesRequired')),
  ),
  newRole: shortTextRule,
});

export const visitorSchema = object({
  name: shortTextRule.required(createMessage('sites.visitorForm.nameRequired')),
  company: shortTextRule,
  service: shortTextRule,
  phone: phoneRule,
  documents: array(
    object({
      type: shortTextRule.required(createMessage('sites.visitorForm.typeRequired')),
      expiry: dateRule,
    }),
  ),
});

export const checkInSchema = object({
  visitorId: string().required(createMessage('sites.checkIn.visitorRequired')),
  role: string().required(),
  displayedRules: array(string()),
  rulesAcknowledged: boolean().test(
    'acknowledgement',
    createMessage('errors.rules_not_acknowledged'),
    (isAcknowledged, { parent }) => isAcknowledged || parent.displayedRules.length === 0,
  ),
});
