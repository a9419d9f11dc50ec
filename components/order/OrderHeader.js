import { useState } from 'react';
import { NEW_SALE_ID } from '../../hooks/sessions/useOrder';
import { useFormat } from '../../hooks/useFormat';
import { useDocument } from '../../hooks/useSubscription';
import { goBack } from '../../lib/navigation';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatSessionTitle } from '../../lib/sessions/formatSession';
import { useStaff } from '../../providers/StaffContext';
import { SyncBanner } from '../sync/SyncBanner';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { OrderMenu } from './OrderMenu';

export function OrderHeader({ session, isPane }) {
  const { t, formatMoney } = useFormat();
  const { can } = useStaff();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { member } = session;
  const balance = useDocument(member && can('member.view') ? `members/${member.id}` : null).data?.balance;
  const isNewSale = session.id === NEW_SALE_ID;
  const guestText = member
    ? joinDetails([member.name, member.tierName, balance && t('order.onCard', { amount: formatMoney(balance) })])
    : t('checkout.walkIn');
  const isHeldSale = !session.hasTableTime && session.status === 'held';

  return (
    <>
      <ScreenHeader
        title={formatSessionTitle(t, session)}
        subtitle={joinDetails([isHeldSale && t('tables.states.held'), guestText])}
        onBack={isPane ? null : goBack}
      >
        {!isNewSale && (
          <IconButton icon="more-horizontal" label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
        )}
      </ScreenHeader>
      {!isPane && <SyncBanner />}
      {isMenuOpen && (
        <OrderMenu session={session} onClosed={() => isPane || goBack()} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
