import { getTheme } from '../config/theme';
import i18n from '../locales';
import { buildHtml } from './html';

/** Paper is white, so a document always uses the light colors. */
export const PRINT_COLORS = getTheme(false).colors;

/** Returns the logo and the name, as a `buildHtml` template. */
export function renderBrand() {
  const { navy, onNavy, accent } = PRINT_COLORS;
  return buildHtml`<div class="brand">
    <svg width="28" height="28" viewBox="0 0 512 512" fill="none">
      <rect width="512" height="512" rx="114" fill="${navy}" />
      <rect x="122" y="200" width="268" height="116" rx="58" stroke="${onNavy}" stroke-width="36" />
      <path d="M250 290L270 176" stroke="${navy}" stroke-width="68" />
      <path
        d="M156 420C208 420 232 394 241 342L271 172C280 118 304 92 356 92"
        stroke="${accent}"
        stroke-width="44"
        stroke-linecap="round"
      />
      <path d="M200 316H300" stroke="${navy}" stroke-width="60" />
      <path d="M190 316H310" stroke="${onNavy}" stroke-width="36" />
    </svg>
    ${i18n.t('common.appName')}
  </div>`;
}

/**
 * Returns the HTML of an A4 document for `sharing.sharePdf`.
 *
 * @param {{title: string, styles: object, body: object}} parts `styles` and `body` are `buildHtml` templates.
 */
export function renderPrintDocument({ title, styles, body }) {
  return String(
    buildHtml`<!doctype html>
      <html lang="${i18n.language}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          <style>
            @page {
              size: A4;
              margin: 16mm;
            }
            * {
              box-sizing: border-box;
              margin: 0;
            }
            body {
              color: ${PRINT_COLORS.textPrimary};
              font:
                10pt/1.45 Inter,
                -apple-system,
                Roboto,
                Helvetica,
                Arial,
                sans-serif;
              overflow-wrap: anywhere;
              -webkit-print-color-adjust: exact;
            }
            .brand {
              display: flex;
              align-items: center;
              gap: 8px;
              font-size: 13pt;
              font-weight: 700;
            }
            .muted {
              color: ${PRINT_COLORS.textSecondary};
              font-size: 9pt;
            }
          </style>
          ${styles}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}
