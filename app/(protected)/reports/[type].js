import { Redirect, useLocalSearchParams } from 'expo-router';
import { ReportScreen } from '../../../components/reports/ReportScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { REPORT_TYPES } from '../../../domain/reports/reportTypes.js';

export default function ReportRoute() {
  const { type, storeId, ...period } = useLocalSearchParams();
  if (!REPORT_TYPES.includes(type)) return <Redirect href="/reports" />;
  return (
    <AccessGuard access="report.view">
      <ReportScreen key={type} type={type} requestedStoreId={storeId} requestedPeriod={period} />
    </AccessGuard>
  );
}
