import { buildHtml } from '../../utils/html';
import { PRINT_COLORS } from '../../utils/printDocument';

const { accent, border, navy, onNavy, onNavyMuted, star, success, successSoft, textSecondary } = PRINT_COLORS;

export const CV_STYLES = buildHtml`<style>
  h2, h3, strong { font-size: 10pt; font-weight: 600; }
  .masthead { display: flex; align-items: center; justify-content: space-between; margin-bottom: 11pt; }

  header { display: flex; align-items: center; gap: 16pt; padding: 16pt; border-radius: 9pt; }
  header { background: ${navy}; color: ${onNavy}; }
  header img { flex: none; width: 88pt; height: 88pt; border-radius: 50%; object-fit: cover; }
  header .verified { align-self: flex-start; padding: 2pt 7pt 2pt 5pt; border-radius: 9pt; }
  header .verified { background: ${successSoft}; }
  h1 { font-size: 22pt; line-height: 1.25; letter-spacing: -0.02em; }
  .identity { flex: 1; min-width: 0; }
  .roles { color: ${accent}; font-weight: 600; }
  .headline { margin-bottom: 5pt; }
  .details { color: ${onNavyMuted}; font-size: 9pt; }

  section { display: flex; padding: 11pt 0; border-bottom: 1px solid ${border}; break-inside: avoid; }
  h2 { font-weight: 700; }
  .label { flex: none; width: 120pt; }
  .entries { flex: 1; display: grid; grid-template-columns: minmax(0, 1fr); gap: 5pt 8pt; }
  .certificates { grid-template-columns: repeat(3, minmax(0, 1fr)); }
  .certificate { display: flex; align-items: flex-start; gap: 4pt; }
  .certificate h3 { font-size: 9pt; }
  .certificate .verified { margin-top: 2pt; }
  .row { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; }
  .row > *, .certificate > * { min-width: 0; }
  time { flex: none; font-variant-numeric: tabular-nums; }
  .verified { flex: none; display: flex; align-items: center; gap: 4pt; }
  .verified { color: ${success}; font-size: 9pt; font-weight: 600; }
  .verified svg { width: 9pt; height: 9pt; }
  blockquote + blockquote { margin-top: 3pt; }
  .stars { margin-right: 3pt; color: ${star}; }
  footer { padding-top: 9pt; color: ${textSecondary}; font-size: 8pt; break-before: avoid; }

  /* Each text that a user writes has a line limit, which bounds the height of the document. */
  h3, .line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  h1, .headline, .bio, .licenses, .review { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
  h1, .headline { -webkit-line-clamp: 2; }
  .licenses, .review { -webkit-line-clamp: 4; }
  .bio { -webkit-line-clamp: 10; white-space: pre-line; }
</style>`;
