import getCurrencySymbol from 'currency-symbol-map';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { fromCents, roundAmount } from '../../domain/money.js';
import { addDays, getWallClock } from '../../domain/time.js';

const DATE_LOCALES = { en: enUS, zh: zhCN };
const A_MONDAY = '2024-01-01';

function groupDigits(digits) {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Instants are shown on the wall clock of `timezone`, never the device's. */
export function createFormatter({ t, language, currency, timezone }) {
  const currencySymbol = getCurrencySymbol(currency) ?? `${currency} `;

  function formatMoney(amount) {
    const [, sign, whole, fraction] = /^(-?)(\d+)\.(\d+)$/.exec(roundAmount(amount));
    return `${sign ? '−' : ''}${currencySymbol}${groupDigits(whole)}.${fraction}`;
  }

  /** `style` is a key of `dateFormats` in the locale files. */
  function formatDate(date, style = 'short') {
    return format(new Date(`${date}T12:00:00`), t(`dateFormats.${style}`), { locale: DATE_LOCALES[language] });
  }

  function formatTime(timestampMs, zone = timezone) {
    return getWallClock({ timestampMs, timezone: zone }).time;
  }

  function formatInstantDate(timestampMs, style, zone = timezone) {
    return formatDate(getWallClock({ timestampMs, timezone: zone }).date, style);
  }

  function formatMinutes(minuteCount) {
    const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
    if (hours === 0) return t('common.minutes', { minutes });
    return t(minutes === 0 ? 'common.hours' : 'common.hoursMinutes', { hours, minutes });
  }

  return {
    currencySymbol,
    formatMoney,
    formatSignedMoney: (amount) => `${toPlusSign(amount)}${formatMoney(amount)}`,
    formatCents: (cents = 0) => formatMoney(fromCents(cents)),
    formatRate: (centsPerHour) => t('common.perHour', { amount: formatMoney(fromCents(centsPerHour)) }),
    formatPercent: (percent) => `${Number(percent)}%`,
    formatCount: (count = 0) => groupDigits(String(count)),
    formatDate,
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatDate(startDate, 'long')
        : `${formatDate(startDate, 'long')} – ${formatDate(endDate, 'long')}`,
    formatMonth: (month) => formatDate(`${month}-01`, 'month'),
    formatWeekday: (isoWeekday, style = 'weekdayShort') => formatDate(addDays(A_MONDAY, isoWeekday - 1), style),
    formatTime,
    formatInstantDate,
    formatDateTime: (timestampMs, zone) =>
      `${formatInstantDate(timestampMs, 'short', zone)} ${formatTime(timestampMs, zone)}`,
    formatMinutes,
  };
}

function toPlusSign(amount) {
  return roundAmount(amount).startsWith('-') ? '' : '+';
}
