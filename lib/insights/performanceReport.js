import html from 'html-template-tag';
import { getTakingsCents } from '../../domain/insights/staffPerformance.js';
import { joinDetails } from '../i18n/joinDetails';
import { renderPrintDocument } from '../printing/renderPrintDocument';

export function describeStaffActivity(
  { t, formatCents, formatMinutes },
  { billCount, revenueCents, topupCents, coachMinutes, exceptionCount },
) {
  return joinDetails([
    billCount > 0 &&
      t('insights.performance.bills', { count: billCount, average: formatCents(Math.round(revenueCents / billCount)) }),
    coachMinutes > 0 && t('insights.performance.coaching', { time: formatMinutes(coachMinutes) }),
    topupCents > 0 && t('insights.performance.topups', { amount: formatCents(topupCents) }),
    exceptionCount > 0 && t('insights.performance.exceptions', { count: exceptionCount }),
  ]);
}

export function renderPerformanceReport(format, { title, subtitle, staff }) {
  const rows = staff.map(
    (person) => html`<tr>
      <td><b>${person.name}</b><div class="muted">${describeStaffActivity(format, person)}</div></td>
      <td class="amount">${format.formatCents(getTakingsCents(person))}</td>
    </tr>`,
  );
  return renderPrintDocument({
    title,
    body: html`<h1>${title}</h1><p class="muted">${subtitle}</p><table>${rows}</table>`,
  });
}
