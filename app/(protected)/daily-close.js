import { DailyCloseScreen } from '../../components/closing/DailyCloseScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function DailyCloseRoute() {
  return (
    <AccessGuard access="day.close">
      <DailyCloseScreen />
    </AccessGuard>
  );
}
