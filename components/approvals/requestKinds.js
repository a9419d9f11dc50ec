import { DiscountRequestDetails } from '../checkout/DiscountRequestDetails';
import { TransferRequestDetails } from '../stock/TransferRequestDetails';

export const REQUEST_KINDS = {
  discount: { Details: DiscountRequestDetails, icon: 'percent', tone: 'warning' },
  transfer: { Details: TransferRequestDetails, icon: 'truck', tone: 'info' },
  correction: { icon: 'clock', tone: 'held' },
  leave: { icon: 'sun', tone: 'accent' },
};
