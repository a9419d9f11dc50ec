import html from 'html-template-tag';
import { joinDetails } from '../i18n/joinDetails';
import { renderPrintDocument } from '../printing/renderPrintDocument';
import { renderTable } from '../printing/renderTable';
import { getBillTitle } from './billLabels';
import { listDetailRows, listLineRows, listPaymentRows, listSubtotalRows } from './describeBill';

function renderDetail({ label, value }) {
  return html`<p class="muted">${label}: ${value}</p>`;
}

/** `{ title, html }` of the receipt of a settled session. `isCopy` marks a reprint. */
export function renderReceipt(format, { session, chainName, storeName, paperWidthMm, isCopy }) {
  const { t, formatMoney, formatInstantDate, formatTime } = format;
  const { receipt, timezone } = session;
  const title = t('checkout.receiptNumber', { number: receipt.number });
  const settledText = `${formatInstantDate(receipt.settledAt, 'long', timezone)} ${formatTime(receipt.settledAt, timezone)}`;
  const rows = [
    ...listLineRows(format, session, receipt),
    ...listSubtotalRows(format, session, receipt),
    { label: t('common.total'), value: formatMoney(receipt.amountDue), isTotal: true },
    ...listPaymentRows(format, receipt),
  ];
  const body = html`<div class="center">
      <h1>${chainName}</h1>
      <p>${joinDetails([storeName, getBillTitle(t, session)])}</p>
      <p>${settledText}</p>
      <p><b>${isCopy ? t('checkout.receiptCopy', { title }) : title}</b></p>
    </div>
    $${renderTable(rows)}
    $${listDetailRows(format, session).map(renderDetail).join('')}
    <h2 class="center">${t('checkout.thankYou')}</h2>`;
  return { title, html: renderPrintDocument({ title, body, paperWidthMm }) };
}
