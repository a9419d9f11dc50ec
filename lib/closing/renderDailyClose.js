import html from 'html-template-tag';
import { renderPrintDocument } from '../printing/renderPrintDocument';
import { buildReportSections } from './buildReportSections';
import { formatExceptionKind } from './formatClosing';

function renderRow({ label, value, isTotal }) {
  return html`<tr class="${isTotal ? 'total' : ''}">
    <td>${label}</td>
    <td class="amount">${value}</td>
  </tr>`;
}

function renderSection({ title, rows }) {
  return html`<h2>${title}</h2>
    <table>
      $${rows.map(renderRow).join('')}
    </table>`;
}

function buildExceptionSection(format, { userName, kinds }) {
  return {
    title: format.t('closing.exceptionsOf', { name: userName }),
    rows: kinds.map((kind) => ({
      label: formatExceptionKind(format, kind),
      value: kind.amount ? format.formatMoney(kind.amount) : '',
    })),
  };
}

/** `{ title, html }` of a DailyClose, for `documentService`. */
export function renderDailyClose(format, { dailyClose, storeName }) {
  const { t, formatDate, formatDateTime } = format;
  const { date, totals, closedAt, closedByName, note, exceptionsByStaff } = dailyClose;
  const title = `${t('closing.title')} · ${storeName} · ${formatDate(date, 'long')}`;
  const sections = [
    ...buildReportSections(format, dailyClose),
    ...exceptionsByStaff.map((staffExceptions) => buildExceptionSection(format, staffExceptions)),
  ];
  const body = html`<h1>${title}</h1>
    <p>${t('closing.revenueFromBills', { count: totals.transactionCount })}</p>
    <p class="muted">${t('closing.closedBy', { name: closedByName, time: formatDateTime(closedAt) })}</p>
    <p>${note}</p>
    $${sections.map(renderSection).join('')}`;
  return { title, html: renderPrintDocument({ title, body }) };
}
