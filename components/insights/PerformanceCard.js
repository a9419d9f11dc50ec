import { getTakingsCents } from '../../domain/insights/staffPerformance.js';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { describeStaffActivity, renderPerformanceReport } from '../../lib/insights/performanceReport';
import { useServices } from '../../providers/ServicesProvider';
import { useStaff } from '../../providers/StaffContext';
import { BarRow } from '../reports/BarRow';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { InsightCard } from './InsightCard';

export function PerformanceCard({ insight, startDate, endDate, staff }) {
  const format = useFormat();
  const { t, formatCents, formatDateRange } = format;
  const { store } = useStaff();
  const { documentService } = useServices();
  const largestCents = Math.max(1, ...staff.map(getTakingsCents));
  const title = t('insights.performance.title');
  const subtitle = joinDetails([store.name, formatDateRange({ startDate, endDate })]);
  return (
    <InsightCard insight={insight} title={title} message={subtitle} action={{ label: t('insights.markNoted') }}>
      <Column gap="none">
        {staff.map((person) => (
          <BarRow
            key={person.id}
            title={person.name}
            value={formatCents(getTakingsCents(person))}
            detail={describeStaffActivity(format, person)}
            fraction={getTakingsCents(person) / largestCents}
          />
        ))}
      </Column>
      <Button
        variant="secondary"
        icon="share"
        label={t('insights.performance.share')}
        onPress={() =>
          documentService.shareHtml({ title, html: renderPerformanceReport(format, { title, subtitle, staff }) })
        }
      />
    </InsightCard>
  );
}
