import { REPORTS } from '../../domain/reports/reportTypes.js';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../lib/design/tokens';
import { formatFigure } from '../../lib/reports/formatFigure';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';

/** A report's metric, large, above its other totals. */
export function ReportTotals({ type, figures }) {
  const format = useFormat();
  const { isTablet } = useLayout();
  const { metric, figures: figureNames } = REPORTS[type];

  function renderFigure(name) {
    const title = format.t(`reports.figures.${name}`);
    const value = formatFigure(format, name, figures[name]);
    return (
      <Column
        key={name}
        gap="none"
        style={{ flexGrow: 1, justifyContent: 'space-between' }}
        accessible
        aria-label={`${title}, ${value}`}
      >
        <Text variant="meta" color="muted">
          {title}
        </Text>
        <Text variant={name === metric ? 'figure' : 'number'} fit>
          {value}
        </Text>
      </Column>
    );
  }

  return (
    <Card gap="sm" style={{ padding: spacing.md }}>
      {renderFigure(metric)}
      <Divider />
      <Grid columnCount={isTablet ? figureNames.length : 2} gap="sm">
        {figureNames.map(renderFigure)}
      </Grid>
    </Card>
  );
}
