import { array, boolean, object, string } from 'yup';

import { createMessage, createTextRule, dateRule, phoneRule, shortTextRule } from '../../components/form';

// The server enforces the same limits.
export const MAX_RULE_COUNT = 30;
export const MAX_ROLE_COUNT = 20;
export const MAX_DOCUMENT_COUNT = 20;
const MAX_RULE_LENGTH = 500;

export const siteSchema = object({
  name: shortTextRule.required(createMessage('sites.editor.nameRequired')),
  organizationId: string().nullable(),
  timeZone: string().required(),
  rules: array(object({ text: createTextRule(MAX_RULE_LENGTH) })),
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
