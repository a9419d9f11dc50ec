import { useState } from 'react';
import { ACCESS } from '../../domain/permissions.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { renderDailyClose } from '../../lib/closing/renderDailyClose';
import { useServices } from '../../providers/ServicesProvider';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { CloseDaySheet } from './CloseDaySheet';
import { CountCashSheet } from './CountCashSheet';
import { CountedShiftSheet } from './CountedShiftSheet';
import { ReopenDaySheet } from './ReopenDaySheet';

function ClosedDayButtons({ day, onReopen }) {
  const format = useFormat();
  const { t } = format;
  const { documentService } = useServices();
  const { store, can } = useStaff();
  const renderDocument = () => renderDailyClose(format, { dailyClose: day.report, storeName: store.name });
  const isOwner = can(ACCESS.owner);
  return (
    <>
      {isOwner && <Button flex={1} variant="danger" label={t('closing.reopen')} onPress={onReopen} />}
      <Button
        flex={1}
        variant="secondary"
        icon={isOwner ? undefined : 'share'}
        label={t('common.share')}
        onPress={() => documentService.shareHtml(renderDocument())}
      />
      <Button
        flex={1}
        icon={isOwner ? undefined : 'printer'}
        label={t('common.print')}
        onPress={() => documentService.printHtml(renderDocument())}
      />
    </>
  );
}

function ResumeCloseButton({ day }) {
  const { t, formatDate } = useFormat();
  const { store } = useStaff();
  const { showSuccess } = useFeedback();
  const closeDay = useCommand('closeDay');

  async function handlePress() {
    await closeDay({ storeId: store.id, date: day.date });
    showSuccess(t('closing.hint.closed', { day: formatDate(day.date, 'medium') }));
  }

  return <Button flex={1} icon="lock" label={t('closing.finishClosing')} onPress={handlePress} />;
}

function OpenDayButton({ day, onCount, onCloseDay }) {
  const { t, formatDate } = useFormat();
  if (day.uncountedShift) return <Button flex={1} icon="inbox" label={t('closing.countDrawer')} onPress={onCount} />;
  const label = t('closing.closeDate', { day: formatDate(day.date, 'medium') });
  return <Button flex={1} icon="lock" label={label} onPress={onCloseDay} />;
}

/** The footer for a `getDailyClose` result. */
export function DayActions({ day }) {
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  return (
    <>
      {day.status === 'open' && (
        <OpenDayButton
          day={day}
          onCount={() => setSheet({ name: 'count', shift: day.uncountedShift })}
          onCloseDay={() => setSheet({ name: 'close' })}
        />
      )}
      {day.status === 'closing' && <ResumeCloseButton day={day} />}
      {day.status === 'closed' && <ClosedDayButtons day={day} onReopen={() => setSheet({ name: 'reopen' })} />}
      {sheet?.name === 'count' && (
        <CountCashSheet
          shift={sheet.shift}
          onCounted={(shift) => setSheet({ name: 'counted', shift })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'counted' && <CountedShiftSheet shift={sheet.shift} onClose={closeSheet} />}
      {sheet?.name === 'close' && <CloseDaySheet day={day} onClose={closeSheet} />}
      {sheet?.name === 'reopen' && <ReopenDaySheet day={day} onClose={closeSheet} />}
    </>
  );
}
