import { useState } from 'react';
import { View } from 'react-native';
import { sizes, spacing } from '../../lib/design/tokens';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_STYLE = { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm };

function sortRows(rows, column, direction) {
  if (!column) return rows;
  return [...rows].sort((leftRow, rightRow) => {
    const [left, right] = [column.getValue(leftRow), column.getValue(rightRow)];
    return direction * (typeof left === 'number' ? left - right : left.localeCompare(right));
  });
}

function HeaderCell({ title, isFirst, direction, onPress }) {
  const Container = onPress ? Touchable : View;
  const style = { flex: isFirst ? 2 : 1, gap: spacing.xxs, justifyContent: isFirst ? 'flex-start' : 'flex-end' };
  return (
    <Container style={[ROW_STYLE, style]} {...(onPress && { onPress, label: title })}>
      <Text variant="meta" color={direction ? 'text' : 'muted'} align={isFirst ? 'left' : 'right'}>
        {title}
      </Text>
      {direction !== null && <Icon name={direction > 0 ? 'arrow-up' : 'arrow-down'} size="small" />}
    </Container>
  );
}

/**
 * A sortable table for wide layouts. A column is `{ title, getValue, format }`, where `getValue(row)` returns the
 * number or string to sort by and `format(value, row)` its text. The first column names the row. `maxRowCount` applies
 * after sorting. Pass `isSortable={false}` while `rows` is only part of the data.
 */
export function DataTable({ columns, rows, isSortable = true, maxRowCount, onPressRow }) {
  const [sort, setSort] = useState({ columnIndex: null, direction: 1 });
  const sortedColumn = isSortable ? columns[sort.columnIndex] : undefined;
  const shownRows = sortRows(rows, sortedColumn, sort.direction).slice(0, maxRowCount);
  const RowContainer = onPressRow ? Touchable : View;

  function handleSort(columnIndex) {
    const firstDirection = columnIndex === 0 ? 1 : -1;
    setSort({ columnIndex, direction: sort.columnIndex === columnIndex ? -sort.direction : firstDirection });
  }

  return (
    <RowGroup>
      <View style={ROW_STYLE}>
        {columns.map((column, index) => (
          <HeaderCell
            key={column.title}
            title={column.title}
            isFirst={index === 0}
            direction={column === sortedColumn ? sort.direction : null}
            onPress={isSortable && (() => handleSort(index))}
          />
        ))}
      </View>
      {shownRows.map((row) => (
        <RowContainer key={row.id} style={ROW_STYLE} {...(onPressRow && { onPress: () => onPressRow(row) })}>
          {columns.map(({ title, getValue, format = String }, index) => (
            <Text
              key={title}
              variant={index === 0 ? 'strong' : 'number'}
              align={index === 0 ? 'left' : 'right'}
              style={{ flex: index === 0 ? 2 : 1 }}
            >
              {format(getValue(row), row)}
            </Text>
          ))}
        </RowContainer>
      ))}
    </RowGroup>
  );
}
