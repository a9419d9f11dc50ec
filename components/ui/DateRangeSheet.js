import { useState } from 'react';
import { listDates } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../providers/ThemeProvider';
import { Button } from './Button';
import { Calendar } from './Calendar';
import { Sheet } from './Sheet';

/** Picks `{ startDate, endDate }`: the first tap starts a range and the second ends it. */
export function DateRangeSheet({ range, minDate, maxDate, onSelect, onClose }) {
  const { t, formatDateRange } = useFormat();
  const colors = useColors();
  const [draft, setDraft] = useState({ ...range, isComplete: true });
  const { startDate, endDate } = draft;

  function handleDayPress({ dateString }) {
    const [firstDate, lastDate] = draft.isComplete ? [dateString, dateString] : [startDate, dateString].sort();
    setDraft({ startDate: firstDate, endDate: lastDate, isComplete: !draft.isComplete });
  }

  function handleApply() {
    onClose();
    onSelect({ startDate, endDate });
  }

  const markedDates = Object.fromEntries(
    listDates(startDate, endDate).map((date) => [
      date,
      {
        startingDay: date === startDate,
        endingDay: date === endDate,
        color: colors.accent,
        textColor: colors.onAccent,
      },
    ]),
  );
  return (
    <Sheet
      title={t('common.chooseDates')}
      subtitle={formatDateRange(draft)}
      onClose={onClose}
      footer={<Button flex={1} label={t('common.apply')} onPress={handleApply} />}
    >
      <Calendar
        markingType="period"
        markedDates={markedDates}
        current={range.endDate}
        minDate={minDate}
        maxDate={maxDate}
        onDayPress={handleDayPress}
      />
    </Sheet>
  );
}
