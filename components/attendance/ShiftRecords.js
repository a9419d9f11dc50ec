import { useState } from 'react';
import { isMissingPunch, sumShiftMinutes } from '../../domain/attendance/shifts.js';
import { useMonthShifts } from '../../hooks/attendance/useMonthShifts';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getResourceState, mapResource } from '../../lib/resourceState';
import { Chip } from '../ui/Chip';
import { Grid } from '../ui/Grid';
import { ResourceList } from '../ui/ResourceList';
import { SectionHeader } from '../ui/SectionHeader';
import { StatCard } from '../ui/StatCard';
import { ShiftCalendar } from './ShiftCalendar';
import { ShiftRow } from './ShiftRow';

/** One user's month on a calendar above its shifts. Tapping a date opens its only shift, or narrows the list to it. */
export function ShiftRecords({ userId, storeId, month, leaveDates, header, onChangeMonth, onPressShift }) {
  const { t, formatDate, formatMinutes, formatCount } = useFormat();
  const resource = useMonthShifts({ userId, storeId, month });
  const [selectedDate, setSelectedDate] = useState(null);
  const shifts = resource.data ?? [];
  // A calendar without dots would read as a month without work.
  const isAvailable = ['loading', 'ready'].includes(getResourceState(resource, useIsOnline()));
  const missedCount = shifts.filter(isMissingPunch).length;
  const isLeaveSelected = Boolean(leaveDates?.includes(selectedDate));

  function handleSelectDate(date) {
    const dayShifts = shifts.filter((shift) => shift.date === date);
    if (onPressShift && dayShifts.length === 1) onPressShift(dayShifts[0]);
    else setSelectedDate(date === selectedDate ? null : date);
  }

  function handleChangeMonth(nextMonth) {
    setSelectedDate(null);
    onChangeMonth(nextMonth);
  }

  const overview = (
    <>
      <ShiftCalendar
        month={month}
        shifts={shifts}
        leaveDates={leaveDates}
        selectedDate={selectedDate}
        onSelectDate={handleSelectDate}
        onChangeMonth={handleChangeMonth}
      />
      {shifts.length > 0 && (
        <Grid>
          <StatCard title={t('attendance.marks.worked')} value={formatMinutes(sumShiftMinutes(shifts))} />
          <StatCard
            title={t('attendance.missedPunches')}
            value={formatCount(missedCount)}
            color={missedCount > 0 ? 'warning' : 'text'}
          />
        </Grid>
      )}
      <SectionHeader title={selectedDate ? formatDate(selectedDate, 'medium') : t('attendance.shifts')}>
        {selectedDate && <Chip label={t('attendance.wholeMonth')} onPress={() => setSelectedDate(null)} />}
      </SectionHeader>
    </>
  );
  return (
    <ResourceList
      resource={mapResource(resource, (data) => data.filter(({ date }) => !selectedDate || date === selectedDate))}
      header={
        <>
          {header}
          {isAvailable && overview}
        </>
      }
      empty={
        isLeaveSelected
          ? { icon: 'sun', tone: 'held', title: t('attendance.onLeave') }
          : { icon: 'calendar', title: t('attendance.noShifts'), message: t('attendance.noShiftsHint') }
      }
      renderItem={(shift) => <ShiftRow shift={shift} onPress={onPressShift && (() => onPressShift(shift))} />}
    />
  );
}
