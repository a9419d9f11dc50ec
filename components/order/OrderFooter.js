import { isPaused } from '../../domain/sessions/session.js';
import { isTimeFinal } from '../../domain/sessions/timerChanges.js';
import { NEW_SALE_ID } from '../../hooks/sessions/useOrder';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { counterSizes } from '../../lib/design/counter';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { ValueRow } from '../ui/ValueRow';

export function OrderFooter({ session, amountDue, onSettle }) {
  const { t, formatMoney } = useFormat();
  const { can } = useStaff();
  const { showSuccess } = useFeedback();
  const { width, isTablet, isDesktop } = useLayout();
  const commands = useSessionCommands();
  const isNewSale = session.id === NEW_SALE_ID;
  const hasIcons = isTablet ? isDesktop : width >= counterSizes.compactWidth;
  const canResume = isPaused(session) && !isTimeFinal(session) && (session.tableId !== null || !session.hasTableTime);

  async function handleHold() {
    await commands.holdSession(session);
    showSuccess(t('order.held'));
  }

  function renderAction(name, icon, onPress) {
    return <Button variant="secondary" icon={hasIcons ? icon : null} label={t(`order.${name}`)} onPress={onPress} />;
  }

  return (
    <>
      {canResume && renderAction('resume', 'play', () => commands.resumeSession(session))}
      {session.tableId && !isPaused(session) && renderAction('pause', 'pause', () => commands.pauseSession(session))}
      {session.status === 'open' && !isNewSale && renderAction('hold', 'bookmark', handleHold)}
      {can('table.settle') ? (
        <Button
          flex={1}
          label={t('order.settle', { amount: formatMoney(amountDue) })}
          disabled={isNewSale}
          onPress={onSettle}
        />
      ) : (
        <Column fill style={{ justifyContent: 'center' }}>
          <ValueRow isTotal label={t('common.total')} value={formatMoney(amountDue)} />
        </Column>
      )}
    </>
  );
}
