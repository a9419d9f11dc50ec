import { memo } from 'react';
import { getTableState } from '../../domain/sessions/session.js';
import { useFormat } from '../../hooks/useFormat';
import { getTableTextColor } from '../../lib/design/counter';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FreeTileBody } from './FreeTileBody';
import { SessionTileBody } from './SessionTileBody';
import { SessionTileButton } from './SessionTileButton';
import { TableFrame } from './TableFrame';
import { TileStatus } from './TileStatus';

const FILL_STYLE = { flexGrow: 1 };

export const TableTile = memo(function TableTile({ table, session, reservation, isSelected, minHeight, onPress }) {
  const { t } = useFormat();
  const state = getTableState(session);
  const color = getTableTextColor(state);
  const buttonProps = {
    label: `${table.label}, ${t(`tables.states.${state}`)}`,
    'aria-selected': isSelected,
    style: FILL_STYLE,
    onPress: () => onPress(table, session),
  };
  const frame = (
    <TableFrame state={state} isSelected={isSelected} style={[FILL_STYLE, { minHeight }]}>
      <Row justify="space-between" gap="xxs">
        <Text variant="section" color={color} numberOfLines={1}>
          {table.label}
        </Text>
        <TileStatus session={session} state={state} color={color} />
      </Row>
      {session ? (
        <SessionTileBody session={session} state={state} reservation={reservation} color={color} />
      ) : (
        <FreeTileBody table={table} reservation={reservation} />
      )}
    </TableFrame>
  );
  if (!session) return <Touchable {...buttonProps}>{frame}</Touchable>;
  return (
    <SessionTileButton session={session} {...buttonProps}>
      {frame}
    </SessionTileButton>
  );
});
