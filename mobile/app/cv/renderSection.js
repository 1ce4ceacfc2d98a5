import i18n from '../../locales';
import { buildHtml } from '../../utils/html';
import { PRINT_COLORS } from '../../utils/printDocument';

const t = i18n.getFixedT(null, null, 'cv.document');

/** The mark is drawn, so that no text that a user types can imitate it. */
export function renderVerifiedMark(label) {
  return buildHtml`<span class="verified">
    <svg viewBox="0 0 16 16" fill="none">
      <circle cx="8" cy="8" r="8" fill="currentColor" />
      <path d="M4.5 8.3l2.3 2.3 4.7-5" stroke="${PRINT_COLORS.surface}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round" />
    </svg>
    ${label}
  </span>`;
}

/**
 * Returns null without `entries`.
 *
 * @param {object} section
 * @param {string} section.title
 * @param {string} [section.verifiedLabel] Without one, the section is labelled as self-declared.
 * @param {object[]} section.entries `buildHtml` templates.
 * @param {number} [section.totalCount] Includes the entries that did not fit.
 * @param {string} [section.className]
 */
export function renderSection({ title, verifiedLabel, entries, totalCount = entries.length, className }) {
  if (entries.length === 0) return null;
  const omittedCount = totalCount - entries.length;
  return buildHtml`<section>
    <div class="label">
      <h2>${title}</h2>
      ${verifiedLabel ? renderVerifiedMark(verifiedLabel) : buildHtml`<span class="muted">${t('selfDeclared')}</span>`}
    </div>
    <div class="entries ${className}">
      ${entries} ${omittedCount > 0 ? buildHtml`<p class="muted">${t('more', { count: omittedCount })}</p>` : null}
    </div>
  </section>`;
}
