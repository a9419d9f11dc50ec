import { getRateAt } from '../../domain/sessions/sessionClock.js';
import { MINUTE_MS } from '../../domain/time.js';
import { useUpcomingReservations } from '../../hooks/bookings/useUpcomingReservations';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useTableSlots } from '../../hooks/sessions/useTableSlots';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { OptionSheet } from '../ui/OptionSheet';

export function TransferSheet({ session, onClose }) {
  const { t, formatRate, formatTime } = useFormat();
  const { showSuccess } = useFeedback();
  const commands = useSessionCommands();
  const reservations = useUpcomingReservations();
  const timestampMs = useNow(MINUTE_MS);
  const slots = useTableSlots().data?.slots ?? [];
  const freeTables = slots.filter(({ state }) => state === 'free').map(({ table }) => table);

  async function handleSelect(tableId) {
    const table = freeTables.find(({ id }) => id === tableId);
    await commands.transferSession(session, table);
    showSuccess(t('order.transferred', { label: table.label }));
  }

  return (
    <OptionSheet
      title={t('order.options.transfer')}
      subtitle={t('order.transferHint')}
      emptyMessage={t('tables.noneInState.free')}
      options={freeTables.map((table) => ({
        value: table.id,
        label: table.label,
        detail: joinDetails([
          table.tableTypeName,
          formatRate(getRateAt(table, { timestampMs, timezone: session.timezone })),
          reservations[table.id] && t('tables.bookedFor', { time: formatTime(reservations[table.id].startAt) }),
        ]),
      }))}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
