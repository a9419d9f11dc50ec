import { useState } from 'react';
import { useClosingStatus } from '../../hooks/closing/useClosingStatus';
import { useFormat } from '../../hooks/useFormat';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { ResourceScreen } from '../ui/ResourceScreen';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CloseDateSheet } from './CloseDateSheet';
import { DayActions } from './DayActions';
import { DayReport } from './DayReport';
import { DayStatus } from './DayStatus';

/** Starts on the oldest unclosed date and stays on it once it is closed, so that its report can be printed. */
function DailyClose({ status }) {
  const { t, formatDate } = useFormat();
  const { store } = useStaff();
  const [date, setDate] = useState(status.unclosedDates[0] ?? status.today);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const day = useServerQuery('getDailyClose', { storeId: store.id, date });
  const otherUnclosedDates = status.unclosedDates.filter((unclosedDate) => unclosedDate !== date);

  const header = (
    <ScreenHeader title={t('closing.title')} subtitle={store.name}>
      <IconButton icon="calendar" label={t('closing.chooseDay')} onPress={() => setIsChoosingDate(true)} />
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={day.data && <DayActions day={day.data} />} onRefresh={day.retry}>
      {otherUnclosedDates.length > 0 && (
        <Banner
          tone="warning"
          icon="moon"
          message={t('closing.otherUnclosed', {
            count: otherUnclosedDates.length,
            day: formatDate(otherUnclosedDates[0], 'medium'),
          })}
          onPress={() => setDate(otherUnclosedDates[0])}
        />
      )}
      <ResourceView resource={day}>
        {(data) => (
          <>
            <DayStatus day={data} />
            <DayReport report={data.report} />
          </>
        )}
      </ResourceView>
      {isChoosingDate && (
        <CloseDateSheet status={status} date={date} onSelect={setDate} onClose={() => setIsChoosingDate(false)} />
      )}
    </Screen>
  );
}

export function DailyCloseScreen() {
  const { t } = useFormat();
  return (
    <ResourceScreen title={t('closing.title')} resource={useClosingStatus()}>
      {(status) => <DailyClose status={status} />}
    </ResourceScreen>
  );
}
