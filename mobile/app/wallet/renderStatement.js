import i18n from '../../locales';
import { formatDate, formatDateRange, getToday } from '../../utils/dates';
import { buildHtml } from '../../utils/html';
import { formatMoney } from '../../utils/money';
import { renderBrand, renderPrintDocument } from '../../utils/printDocument';
import { joinDetails } from '../../utils/text';
import { STATEMENT_STYLES } from './statementStyles';

const t = i18n.getFixedT(null, null, 'wallet.statement');

function listAmountColumns(mode) {
  return [
    { field: 'amountMinor', label: t('amount') },
    { field: 'feeMinor', label: t('fee') },
    { field: 'payoutMinor', label: t(`${mode}.payout`) },
    ...(mode === 'employer' ? [{ field: 'refundMinor', label: t('refund') }] : []),
  ];
}

function renderAmountCells(amounts, columns) {
  return columns.map(({ field }) => {
    const text = amounts[field] === 0 ? '–' : formatMoney(amounts[field], amounts.currency, { exact: true });
    return buildHtml`<td class="amount">${text}</td>`;
  });
}

function renderLine(line, columns) {
  const parties = joinDetails(line.organizationName, line.counterpartyName);
  return buildHtml`<tr>
    <td class="date">${formatDate(line.settledOn, { year: true })}</td>
    <td>
      <strong>${line.title}</strong>
      <div class="muted">${parties}</div>
      <div class="muted">${formatDateRange(line.startDate, line.endDate)}</div>
    </td>
    ${renderAmountCells(line, columns)}
  </tr>`;
}

function renderTotalRow(total, columns) {
  return buildHtml`<tr class="total">
    <th colspan="2">${t('total', { currency: total.currency })}</th>
    ${renderAmountCells(total, columns)}
  </tr>`;
}

function renderHeadlineTotal({ currency, payoutMinor, feeMinor }, mode) {
  const amount = formatMoney(mode === 'crew' ? payoutMinor : payoutMinor + feeMinor, currency, {
    exact: true,
  });
  return buildHtml`<div>${t(`${mode}.total`, { currency })}<strong>${amount}</strong></div>`;
}

function renderPayments({ lines, totals }, mode) {
  if (lines.length === 0) return buildHtml`<p>${t('noLines')}</p>`;
  const columns = listAmountColumns(mode);
  return buildHtml`
    <section class="totals">${totals.map((total) => renderHeadlineTotal(total, mode))}</section>
    <p class="muted">${t('scope')}</p>
    <table>
      <thead>
        <tr>
          <th>${t('date')}</th>
          <th>${t('job')}</th>
          ${columns.map(({ label }) => buildHtml`<th class="amount">${label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${lines.map((line) => renderLine(line, columns))}
        ${totals.map((total) => renderTotalRow(total, columns))}
      </tbody>
    </table>
  `;
}

/**
 * @param {import('../../services/api/schema').Statement} statement
 * @param {import('../../services/api/schema').CurrentUser} user
 * @returns {string} An HTML document.
 */
export function renderStatement(statement, { mode, profile, email, phone }) {
  const title = t(`${mode}.title`);
  const [start, end, date] = [statement.startDate, statement.endDate, getToday()].map((value) =>
    formatDate(value, { year: true }),
  );
  const body = buildHtml`
    <header class="row">${renderBrand()}<span class="muted">${t('issuedOn', { date })}</span></header>
    <section class="row">
      <div>
        <h1>${title}</h1>
        <p>${t('period', { start, end })}</p>
      </div>
      <div class="recipient">
        <p class="muted">${t('issuedTo')}</p>
        <strong>${profile.name}</strong>
        <p>${email ?? phone}</p>
      </div>
    </section>
    ${renderPayments(statement, mode)}
  `;
  return renderPrintDocument({ title, styles: STATEMENT_STYLES, body });
}
