import { getBillingEnd } from '../../domain/sessions/session.js';
import { useBillCommand } from '../../hooks/checkout/useBillCommand';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useFormat } from '../../hooks/useFormat';
import { getBillTitle } from '../../lib/checkout/billLabels';
import { useStaff } from '../../providers/StaffContext';
import { BillCard } from '../checkout/BillCard';
import { DiscountSheet } from '../checkout/DiscountSheet';
import { GiftSheet } from '../checkout/GiftSheet';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { CouponPickerSheet } from '../promotions/CouponPickerSheet';
import { OptionSheet } from '../ui/OptionSheet';
import { Sheet } from '../ui/Sheet';
import { VoucherSheet } from '../vouchers/VoucherSheet';

function listMenuOptions({ t, can }, { member, coupon, discount }) {
  return [
    coupon
      ? { value: 'removeCoupon', icon: 'tag', tone: 'danger', detail: coupon.name }
      : { value: 'coupon', icon: 'tag', tone: 'accent' },
    { value: 'discount', icon: 'percent', tone: 'warning', detail: discount?.reason },
    { value: 'gift', icon: 'gift', tone: 'held' },
    can('member.view') && { value: 'member', icon: 'user', tone: 'info', detail: member?.name },
    { value: 'items', icon: 'list', tone: 'neutral' },
  ]
    .filter(Boolean)
    .map((option) => ({ ...option, label: t(`checkout.menu.${option.value}`) }));
}

/** The sheet named `sheetName`, if any, over the Settle screen. */
export function SettleSheets({ sheetName, session, quote, onVoucher, onChangeSheet }) {
  const { t } = useFormat();
  const { can } = useStaff();
  const { setSessionMember } = useSessionCommands();
  const applyCoupon = useBillCommand('applyCoupon', session);
  const removeCoupon = useBillCommand('removeCoupon', session);
  const quotedSession = { ...session, endedAt: getBillingEnd(session, quote.quotedAt) };
  const onClose = () => onChangeSheet(null);

  switch (sheetName) {
    case 'menu':
      return (
        <OptionSheet
          title={t('checkout.settle.menu')}
          options={listMenuOptions({ t, can }, session)}
          onSelect={(value) => (value === 'removeCoupon' ? removeCoupon() : onChangeSheet(value))}
          onClose={onClose}
        />
      );
    case 'member':
      return <MemberPickerSheet onSelect={(member) => setSessionMember(session, member)} onClose={onClose} />;
    case 'coupon':
      return (
        <CouponPickerSheet
          memberId={session.memberId}
          onSelect={({ id }) => applyCoupon({ couponId: id })}
          onClose={onClose}
        />
      );
    case 'voucher':
      return <VoucherSheet onVoucher={onVoucher} onClose={onClose} />;
    case 'discount':
      return <DiscountSheet session={quotedSession} onClose={onClose} />;
    case 'gift':
      return <GiftSheet session={quotedSession} onClose={onClose} />;
    case 'items':
      return (
        <Sheet title={getBillTitle(t, session)} subtitle={session.member?.name} onClose={onClose}>
          <BillCard session={session} totals={quote.totals} />
        </Sheet>
      );
    default:
      return null;
  }
}
