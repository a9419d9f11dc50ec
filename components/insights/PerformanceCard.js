import { useFormat } from '../../hooks/useFormat';
import { describeStaffActivity, renderPerformanceReport } from '../../lib/insights/performanceReport';
import { useServices } from '../../providers/ServicesProvider';
import { useStaff } from '../../providers/StaffContext';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { InsightCard } from './InsightCard';

export function PerformanceCard({ insight, startDate, endDate, staff }) {
  const format = useFormat();
  const { t, formatCents, formatDateRange } = format;
  const { store } = useStaff();
  const { documentService } = useServices();
  const title = t('insights.performance.title');
  const subtitle = `${store.name} · ${formatDateRange({ startDate, endDate })}`;
  return (
    <InsightCard insight={insight} title={title} message={subtitle} action={{ label: t('insights.markNoted') }}>
      <Column gap="none">
        {staff.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar name={person.name} />}
            title={person.name}
            subtitle={describeStaffActivity(format, person)}
            value={formatCents(person.revenueCents + person.coachRevenueCents)}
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
