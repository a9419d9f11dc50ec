import { useTranslation } from 'react-i18next';
import { getArchiveCutoffDate } from '../../domain/archive/archiveCutoff.js';
import { useColors } from '../../providers/ThemeProvider';
import { Calendar } from '../ui/Calendar';
import { Sheet } from '../ui/Sheet';

/** `status` is the result of `getClosingStatus`. */
export function CloseDateSheet({ status, date, onSelect, onClose }) {
  const { t } = useTranslation();
  const { tones, onAccent } = useColors();
  const { today, closedDates, unclosedDates } = status;
  const markDates = (dates, tone) => dates.map((markedDate) => [markedDate, { marked: true, dotColor: tone.border }]);
  const markedDates = Object.fromEntries([
    ...markDates(closedDates, tones.accent),
    ...markDates(unclosedDates, tones.warning),
  ]);

  function handleDayPress({ dateString }) {
    onClose();
    onSelect(dateString);
  }

  return (
    <Sheet title={t('closing.chooseDay')} subtitle={t('closing.chooseDayHint')} onClose={onClose}>
      <Calendar
        current={date}
        hideExtraDays
        minDate={getArchiveCutoffDate(today)}
        maxDate={today}
        markedDates={{ ...markedDates, [date]: { ...markedDates[date], selected: true, dotColor: onAccent } }}
        onDayPress={handleDayPress}
      />
    </Sheet>
  );
}
