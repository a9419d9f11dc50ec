import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { buildReportSections } from '../../lib/closing/buildReportSections';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Grid } from '../ui/Grid';
import { SectionHeader } from '../ui/SectionHeader';
import { ValueRow } from '../ui/ValueRow';
import { StaffExceptions } from './StaffExceptions';

function ReportSection({ title, rows }) {
  return (
    <Column>
      <SectionHeader title={title} />
      <Card>
        {rows.map((row, index) => (
          <Column key={index} gap="xs">
            {row.isTotal && <Divider />}
            <ValueRow {...row} />
          </Column>
        ))}
      </Card>
    </Column>
  );
}

export function DayReport({ report }) {
  const sections = buildReportSections(useFormat(), report).map(({ name, ...section }) => (
    <ReportSection key={name} {...section} />
  ));
  return (
    <>
      {useLayout().isTablet ? <Grid gap="md">{sections}</Grid> : sections}
      <StaffExceptions exceptionsByStaff={report.exceptionsByStaff} />
    </>
  );
}
