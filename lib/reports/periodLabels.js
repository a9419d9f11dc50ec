import { isSingleDate } from '../../domain/reports/periods.js';

export function isSameYear(leftDate, rightDate) {
  return leftDate.slice(0, 4) === rightDate.slice(0, 4);
}

/** A range as text, with the year only where it is not that of `today`. */
export function formatRange({ t, formatDate, formatDateRange }, range, today) {
  const { startDate, endDate } = range;
  if (isSingleDate(range)) return formatDate(endDate, isSameYear(endDate, today) ? 'short' : 'long');
  if (!isSameYear(startDate, endDate)) return formatDateRange(range);
  const dates = `${formatDate(startDate)} – ${formatDate(endDate)}`;
  return isSameYear(endDate, today) ? dates : t('reports.datesOfYear', { dates, year: endDate.slice(0, 4) });
}

/** The dashboard's names for a period (`label`) and the one before it (`previousLabel`), and the `comparisonText`. */
export function getPeriodLabels(format, { preset }, { range, comparison }, today) {
  const { t } = format;
  const values = {
    weekday: format.formatDate(comparison.range.startDate, 'weekday'),
    dates: formatRange(format, comparison.range, today),
    time: comparison.untilTime,
  };
  // A month that is one day old is compared as that day.
  const textName = preset === 'month' && isSingleDate(range) ? 'today' : preset;
  return {
    label: preset === 'custom' ? formatRange(format, range, today) : t(`reports.presets.${textName}`),
    previousLabel: t(`dashboard.previous.${textName}`, values),
    comparisonText: t(`dashboard.versus.${textName}`, values),
  };
}
