import { buildHtml } from '../../utils/html';
import { PRINT_COLORS } from '../../utils/printDocument';

export const STATEMENT_STYLES = buildHtml`<style>
  .row {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: 32px;
    margin-bottom: 28px;
  }
  h1 {
    font-size: 22pt;
    line-height: 1.2;
    letter-spacing: -0.02em;
    white-space: nowrap;
  }
  .recipient {
    text-align: right;
  }
  .totals {
    display: flex;
    flex-wrap: wrap;
    gap: 16px 56px;
    margin-bottom: 12px;
    padding: 20px 24px;
    border-radius: 12px;
    background: ${PRINT_COLORS.navy};
    color: ${PRINT_COLORS.onNavyMuted};
  }
  .totals strong {
    display: block;
    color: ${PRINT_COLORS.onNavy};
    font-size: 20pt;
    line-height: 1.25;
  }
  table {
    width: 100%;
    margin-top: 16px;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 7px 8px;
    border-bottom: 1px solid ${PRINT_COLORS.border};
    text-align: left;
    vertical-align: top;
  }
  thead th {
    border-bottom-color: ${PRINT_COLORS.navy};
    font-size: 9pt;
  }
  .date,
  .amount {
    white-space: nowrap;
  }
  .amount {
    text-align: right;
  }
  .total {
    background: ${PRINT_COLORS.surfaceMuted};
    font-weight: 700;
  }
</style>`;
