import { useState } from 'react';
import { addDays, listDates } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Calendar } from '../ui/Calendar';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';

const CALENDAR = 'calendar';
const DAY_COUNT = 7;

/** The coming week as chips, after one that opens a calendar and shows any other date. */
export function DayChips({ date, onChange }) {
  const { t, formatDate } = useFormat();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dates = listDates(today, addDays(today, DAY_COUNT - 1));
  const isListed = dates.includes(date);
  const options = [
    { value: CALENDAR, icon: 'calendar', label: isListed ? t('common.date') : formatDate(date, 'medium') },
    ...dates.map((value) => ({ value, label: value === today ? t('common.today') : formatDate(value, 'medium') })),
  ];

  function handleDayPress({ dateString }) {
    setIsCalendarOpen(false);
    onChange(dateString);
  }

  return (
    <>
      <ChipRow
        options={options}
        value={isListed ? date : CALENDAR}
        onChange={(value) => (value === CALENDAR ? setIsCalendarOpen(true) : onChange(value))}
      />
      {isCalendarOpen && (
        <Sheet title={t('common.date')} onClose={() => setIsCalendarOpen(false)}>
          <Calendar current={date} markedDates={{ [date]: { selected: true } }} onDayPress={handleDayPress} />
        </Sheet>
      )}
    </>
  );
}
