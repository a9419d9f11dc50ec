import { formatLeaveDates, formatLeaveKind } from '../attendance/formatAttendance';
import { getBillTitle } from '../checkout/billLabels';

function describeDiscount({ t, formatMoney }, payload) {
  return { icon: 'percent', tone: 'warning', subject: formatMoney(payload.amount), detail: getBillTitle(t, payload) };
}

function describeTransfer({ t, formatCount }, { lines: [{ name, qty }, ...otherLines] }) {
  return {
    icon: 'repeat',
    tone: 'info',
    subject: `${name} × ${formatCount(qty)}`,
    detail: otherLines.length > 0 ? t('approvals.moreLines', { count: otherLines.length }) : null,
  };
}

function describeCorrection({ t, formatDateTime }, { type, at }, { timezone }) {
  return {
    icon: 'clock',
    tone: 'accent',
    subject: t(`attendance.punchTypes.${type}`),
    detail: formatDateTime(at, timezone),
  };
}

function describeLeave(format, leave) {
  return {
    icon: 'sun',
    tone: 'held',
    subject: formatLeaveKind(format, leave),
    detail: formatLeaveDates(format, leave),
  };
}

const DESCRIBERS_BY_KIND = {
  discount: describeDiscount,
  transfer: describeTransfer,
  correction: describeCorrection,
  leave: describeLeave,
};

/** `{ icon, tone, subject, detail }`: what `request`, filed at `store`, asks for. */
export function describeRequest(format, { kind, payload }, store) {
  return DESCRIBERS_BY_KIND[kind](format, payload, store);
}
