import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dateSchema } from '../../domain/schemas.js';
import { useToday } from '../../hooks/useNow';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { MatchList } from './MatchList';
import { ReservationList } from './ReservationList';

const SECTION_NAMES = ['tables', 'matches'];

/** The day on show is the route's `date`, so that a new reservation can lead back to its own day. */
export function BookingsScreen({ linkedDate }) {
  const { t } = useTranslation();
  const { store, can } = useStaff();
  const today = useToday();
  const date = dateSchema.safeParse(linkedDate).data ?? today;
  const [sectionName, setSectionName] = useState(can('booking.manage') ? 'tables' : 'matches');
  const isTableSection = sectionName === 'tables';

  const addAction = isTableSection
    ? { label: t('bookings.reserve'), onPress: () => router.push({ pathname: '/bookings/reserve', params: { date } }) }
    : can('promotion.manage') && { label: t('bookings.newMatch'), onPress: () => router.push('/bookings/edit-match') };
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('bookings.title')} subtitle={store.name} />}
      footer={addAction && <Button flex={1} icon="plus" {...addAction} />}
    >
      {can('booking.manage') && (
        <SegmentedControl
          options={SECTION_NAMES.map((value) => ({ value, label: t(`bookings.sections.${value}`) }))}
          value={sectionName}
          onChange={setSectionName}
        />
      )}
      {isTableSection ? (
        <ReservationList date={date} onDateChange={(nextDate) => router.setParams({ date: nextDate })} />
      ) : (
        <MatchList />
      )}
    </Screen>
  );
}
