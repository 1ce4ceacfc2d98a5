import { APP_FILE_PATTERN, findInSourceFiles } from '../test/sourceFiles';
import i18n from '.';

// Only the admin app receives these.
const STAFF_ERROR_CODES = [
  'bank_transfers_unavailable',
  'credential_changed',
  'credential_not_pending',
  'export_already_processed',
  'own_credential',
  'own_dispute',
  'own_payment',
  'own_report',
  'report_resolved',
  'second_reviewer_required',
  'self_suspension',
  'staff_required',
  'transfer_already_recorded',
  'transfer_not_exported',
  'transfer_not_in_review',
  'transfer_not_paid',
  'transfer_not_queued',
  'transfer_outcome_changed',
];

/** A key also exists when it has only plural or context forms, such as `count_one`. */
function hasTranslation(key) {
  const [, parentKey, name] = /^(.+)\.(\w+)$/.exec(key);
  const siblingNames = Object.keys(i18n.getResource('en', 'translation', parentKey) ?? {});
  return siblingNames.some((siblingName) => siblingName === name || siblingName.startsWith(`${name}_`));
}

it('has text for every literal key that the app passes to t', () => {
  const keys = findInSourceFiles({
    directory: 'mobile',
    filePattern: APP_FILE_PATTERN,
    textPattern: /\bt\(\s*'(\w+\.[\w.]+)'/g,
  });

  expect(keys.filter((key) => !hasTranslation(key))).toEqual([]);
});

it('has text for every error code that the server can send to the app', () => {
  const codes = findInSourceFiles({
    directory: 'server/fairlead',
    filePattern: /\.py$/,
    textPattern: /^ {4}code = "(\w+)"$/gm,
  }).filter((code) => !STAFF_ERROR_CODES.includes(code));

  expect(codes.filter((code) => !i18n.exists(`errors.${code}`))).toEqual([]);
});
