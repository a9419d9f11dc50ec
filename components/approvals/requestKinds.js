import { CorrectionRequestDetails } from '../attendance/CorrectionRequestDetails';
import { LeaveRequestDetails } from '../attendance/LeaveRequestDetails';
import { DiscountRequestDetails } from '../checkout/DiscountRequestDetails';
import { TransferRequestDetails } from '../stock/TransferRequestDetails';

export const REQUEST_KINDS = {
  discount: { Details: DiscountRequestDetails, icon: 'percent', tone: 'warning' },
  transfer: { Details: TransferRequestDetails, icon: 'truck', tone: 'info' },
  correction: { Details: CorrectionRequestDetails, icon: 'clock', tone: 'held' },
  leave: { Details: LeaveRequestDetails, icon: 'sun', tone: 'accent' },
};
