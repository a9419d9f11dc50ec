import { CorrectionRequestDetails } from '../attendance/CorrectionRequestDetails';
import { LeaveRequestDetails } from '../attendance/LeaveRequestDetails';
import { DiscountRequestDetails } from '../checkout/DiscountRequestDetails';
import { TransferRequestDetails } from '../stock/TransferRequestDetails';

const DETAILS_BY_KIND = {
  discount: DiscountRequestDetails,
  transfer: TransferRequestDetails,
  correction: CorrectionRequestDetails,
  leave: LeaveRequestDetails,
};

export function RequestDetails({ request }) {
  const Details = DETAILS_BY_KIND[request.kind];
  return <Details request={request} />;
}
