import html from 'html-template-tag';
import { joinDetails } from '../i18n/joinDetails';
import { renderPrintDocument } from '../printing/renderPrintDocument';
import { renderTable } from '../printing/renderTable';
import { buildReportSections } from './buildReportSections';
import { formatExceptionKind } from './formatClosing';

function renderSection({ title, rows }) {
  return html`<h2>${title}</h2>
    $${renderTable(rows)}`;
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
  const title = joinDetails([t('closing.title'), storeName, formatDate(date, 'long')]);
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
