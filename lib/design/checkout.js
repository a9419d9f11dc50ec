export const checkoutSizes = {
  amountBoxWidth: 114,
  narrowAmountBoxWidth: 92,
  narrowScreenWidth: 360,
  paymentRow: 60,
  pinnedKeypadMinHeight: 560,
};

export const PAYMENT_METHOD_STYLES = {
  cash: { icon: 'dollar-sign', tone: 'accent' },
  mobile: { icon: 'smartphone', tone: 'info' },
  member_card: { icon: 'credit-card', tone: 'warning' },
  voucher: { icon: 'maximize', tone: 'held' },
};

export const BILL_STATUS_STYLES = {
  open: { icon: 'clock', tone: 'info' },
  held: { icon: 'bookmark', tone: 'held' },
  settled: { icon: 'check', tone: 'accent' },
  reversed: { icon: 'rotate-ccw', tone: 'warning' },
  void: { icon: 'slash', tone: 'neutral' },
  write_off: { icon: 'user-x', tone: 'danger' },
};
