import { object } from 'yup';

import { createIntegerRule, createMessage, shortTextRule } from '../../components/form';
import { MAX_LENGTH_METERS } from '../../config/limits';

export const ORGANIZATION_KINDS = ['vessel', 'company'];
export const VESSEL_TYPES = [
  'motor_yacht',
  'sailing_yacht',
  'catamaran',
  'explorer',
  'cruise_ship',
  'workboat',
  'other',
];

export const DEFAULT_ORGANIZATION_VALUES = {
  kind: 'vessel',
  name: '',
  vesselType: 'motor_yacht',
  lengthMeters: '',
  flag: '',
  commercial: false,
};

export const organizationSchema = object({
  name: shortTextRule.required(createMessage('organizations.form.nameRequired')),
  // A company's form hides the length, so its text must not block the save.
  lengthMeters: createIntegerRule(1, MAX_LENGTH_METERS).when('kind', {
    is: 'company',
    then: (rule) => rule.transform(() => null),
  }),
  flag: shortTextRule,
});

/** @param {import('../../services/api/schema').OrganizationDetail} organization */
export function getOrganizationValues(organization) {
  return Object.fromEntries(
    Object.entries(DEFAULT_ORGANIZATION_VALUES).map(([name, defaultValue]) => [
      name,
      organization[name] ?? defaultValue,
    ]),
  );
}
