import { TaxSettingsScreen } from '../../../components/insights/TaxSettingsScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function TaxSettingsRoute() {
  return (
    <AccessGuard access="payroll.manage">
      <TaxSettingsScreen />
    </AccessGuard>
  );
}
