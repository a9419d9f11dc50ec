import { useWindowDimensions } from 'react-native';
import { isPaused } from '../../domain/sessions/session.js';
import { isTimeFinal } from '../../domain/sessions/timerChanges.js';
import { useHoldAction } from '../../hooks/sessions/useHoldAction';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { counterSizes } from '../../lib/design/counter';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { ValueRow } from '../ui/ValueRow';

export function OrderFooter({ session, totals, onSettle }) {
  const { t, formatMoney } = useFormat();
  const { can } = useStaff();
  const { width, isTablet, isDesktop } = useLayout();
  const { fontScale } = useWindowDimensions();
  const commands = useSessionCommands();
  const handleHold = useHoldAction(session);
  const isEmpty = totals.lines.length === 0;
  const amountText = formatMoney(totals.amountDue);
  const hasIcons = isTablet ? isDesktop : width >= counterSizes.compactWidth * fontScale;
  const canResume = isPaused(session) && !isTimeFinal(session) && (session.tableId !== null || !session.hasTableTime);

  function renderAction(name, icon, onPress) {
    return <Button variant="secondary" icon={hasIcons ? icon : null} label={t(`order.${name}`)} onPress={onPress} />;
  }

  return (
    <>
      {canResume && renderAction('resume', 'play', () => commands.resumeSession(session))}
      {session.tableId && !isPaused(session) && renderAction('pause', 'pause', () => commands.pauseSession(session))}
      {session.status === 'open' && !isEmpty && renderAction('hold', 'bookmark', handleHold)}
      {can('table.settle') ? (
        <Button flex={1} label={t('order.settle', { amount: amountText })} disabled={isEmpty} onPress={onSettle} />
      ) : (
        <Column fill style={{ justifyContent: 'center' }}>
          <ValueRow isTotal label={t('common.total')} value={amountText} />
        </Column>
      )}
    </>
  );
}
