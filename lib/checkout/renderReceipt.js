import html from 'html-template-tag';
import { renderPrintDocument } from '../printing/renderPrintDocument';
import { getBillTitle } from './billLabels';
import { listDetailRows, listLineRows, listPaymentRows, listSubtotalRows } from './describeBill';

function renderRow({ label, value, details = [] }) {
  const detailRows = details.map(
    (detail) =>
      html`<tr>
        <td colspan="2" class="muted">${detail}</td>
      </tr>`,
  );
  return html`<tr>
      <td>${label}</td>
      <td class="amount">${value}</td>
    </tr>
    $${detailRows.join('')}`;
}

function renderRows(rows) {
  return rows.map(renderRow).join('');
}

function renderDetail({ label, value }) {
  return html`<p class="muted">${label}: ${value}</p>`;
}

/** `{ title, html }` of the receipt of a settled session. `isCopy` marks a reprint. */
export function renderReceipt(format, { session, chainName, storeName, paperWidthMm, isCopy }) {
  const { t, formatMoney, formatInstantDate, formatTime } = format;
  const { receipt, timezone } = session;
  const title = t('checkout.receiptNumber', { number: receipt.number });
  const settledText = `${formatInstantDate(receipt.settledAt, 'long', timezone)} ${formatTime(receipt.settledAt, timezone)}`;
  const body = html`<div class="center">
      <h1>${chainName}</h1>
      <p>${storeName} · ${getBillTitle(t, session)}</p>
      <p>${settledText}</p>
      <p><b>${isCopy ? t('checkout.receiptCopy', { title }) : title}</b></p>
    </div>
    <table>
      $${renderRows([...listLineRows(format, session, receipt), ...listSubtotalRows(format, session, receipt)])}
      <tr class="total">
        <td>${t('common.total')}</td>
        <td class="amount">${formatMoney(receipt.amountDue)}</td>
      </tr>
      $${renderRows(listPaymentRows(format, receipt))}
    </table>
    $${listDetailRows(format, session).map(renderDetail).join('')}
    <h2 class="center">${t('checkout.thankYou')}</h2>`;
  return { title, html: renderPrintDocument({ title, body, paperWidthMm }) };
}
