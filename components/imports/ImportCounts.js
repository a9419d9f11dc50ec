import { IMPORT_KINDS } from '../../domain/imports/importKinds.js';
import { useFormat } from '../../hooks/useFormat';
import { ACTION_STYLES } from '../../lib/imports/importDisplay';
import { Grid } from '../ui/Grid';
import { StatCard } from '../ui/StatCard';

/** The number of rows for each action. `tense` is 'planned' or 'done'. */
export function ImportCounts({ kind, counts, tense }) {
  const { t, formatCount } = useFormat();
  const { actions } = IMPORT_KINDS[kind];
  return (
    <Grid columnCount={actions.length === 4 ? 2 : 3}>
      {actions.map((action) => (
        <StatCard
          key={action}
          title={t(`imports.${tense}.${action}`)}
          value={formatCount(counts[action])}
          color={counts[action] ? ACTION_STYLES[action].tone : 'muted'}
        />
      ))}
    </Grid>
  );
}
