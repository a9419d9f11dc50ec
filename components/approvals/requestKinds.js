export const REQUEST_KINDS = {
  discount: { icon: 'percent', tone: 'warning' },
  transfer: { icon: 'truck', tone: 'info' },
  correction: { icon: 'clock', tone: 'held' },
  leave: { icon: 'sun', tone: 'accent' },
};
