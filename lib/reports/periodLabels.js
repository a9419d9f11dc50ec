import { isSingleDate } from '../../domain/reports/periods.js';

function formatRange({ formatDate }, range, style) {
  const { startDate, endDate } = range;
  return isSingleDate(range)
    ? formatDate(startDate, style)
    : `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
}

/** The dashboard's names for a period (`label`) and the one before it (`previousLabel`), and the `comparisonText`. */
export function getPeriodLabels(format, { preset }, { range, comparison }) {
  const { t } = format;
  const isWithinYear = comparison.range.startDate.slice(0, 4) === range.endDate.slice(0, 4);
  const dateStyle = isWithinYear ? 'short' : 'long';
  const values = {
    weekday: format.formatDate(comparison.range.startDate, 'weekday'),
    dates: formatRange(format, comparison.range, dateStyle),
    time: comparison.untilTime,
  };
  // A month that is one day old is compared as that day.
  const textName = preset === 'month' && isSingleDate(range) ? 'today' : preset;
  return {
    label: preset === 'custom' ? formatRange(format, range, dateStyle) : t(`reports.presets.${textName}`),
    previousLabel: t(`dashboard.previous.${textName}`, values),
    comparisonText: t(`dashboard.versus.${textName}`, values),
  };
}
