import { readdirSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { findLowContrastText } from './contrastCheck';
import {
  findOverflowingText,
  findPageOverflow,
  findSplitWords,
  findUnreachableControls,
  listTexts,
  listVisibleElements,
} from './pageChecks';

const LOCALE_DIRECTORY = path.resolve(__dirname, '../../mobile/locales/en');
const NAMESPACES = readdirSync(LOCALE_DIRECTORY).map((fileName) => path.parse(fileName).name);

const RAW_VALUE_PATTERNS = {
  'translation key': new RegExp(`(?<!\\S)(${NAMESPACES.join('|')})\\.[a-z]|\\{\\{`),
  'snake_case code': /\b[a-z]+(_[a-z\d]+)+\b/,
  'ISO date': /(?<![\w-])\d{4}-\d{2}-\d{2}/,
  'missing value': /\b(undefined|null|NaN|Invalid Date)\b|\[object /,
};

// The other rules of axe concern HTML documents, which a phone app is not.
const PHONE_AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
];

function findRawValues(texts) {
  return Object.entries(RAW_VALUE_PATTERNS).flatMap(([kind, pattern]) =>
    texts.filter((text) => pattern.test(text)).map((text) => `${kind}: ${text}`),
  );
}

async function findAxeViolations(page, rules) {
  // Injecting axe takes longer than running it, so a page that has it gets an empty statement.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode runs in the page itself instead of opening a second one.
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (rules) axe.withRules(rules).exclude('[aria-hidden=true]');
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `axe ${id}: ${node.any[0]?.message ?? ''} ${node.html}`),
  );
}

/**
 * Returns a description of each layout, text and accessibility defect on `page`.
 *
 * @param {import('@playwright/test').Page} page
 * @param {{insets: {top: number, bottom: number}} | null} phone The emulated phone; null for the admin app.
 * @returns {Promise<string[]>}
 */
export async function auditPage(page, phone) {
  const elements = await page.evaluateHandle(listVisibleElements);
  const defects = await Promise.all([
    page.evaluate(findPageOverflow),
    elements.evaluate(findOverflowingText),
    elements.evaluate(findSplitWords),
    elements.evaluate(listTexts).then(findRawValues),
    phone ? elements.evaluate(findUnreachableControls, phone.insets) : [],
    phone ? findLowContrastText(page, elements) : [],
    findAxeViolations(page, phone && PHONE_AXE_RULES),
  ]);
  return [...new Set(defects.flat())];
}
