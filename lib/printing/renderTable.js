import html from 'html-template-tag';

function renderDetail(detail) {
  return html`<tr>
    <td colspan="2" class="muted">${detail}</td>
  </tr>`;
}

function renderRow({ label, value, details = [], isTotal = false }) {
  return html`<tr class="${isTotal ? 'total' : ''}">
      <td>${label}</td>
      <td class="amount">${value}</td>
    </tr>
    $${details.map(renderDetail).join('')}`;
}

/** The HTML table of `rows`, each `{ label, value, details, isTotal }`, for `renderPrintDocument`. Text is escaped. */
export function renderTable(rows) {
  return html`<table>
    $${rows.map(renderRow).join('')}
  </table>`;
}
