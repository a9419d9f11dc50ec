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

function getCellLayout({ isText }, columnIndex) {
  if (columnIndex === 0) return { flex: 2, align: 'left', variant: 'strong' };
  return isText ? { flex: 1.2, align: 'left', variant: 'body' } : { flex: 1, align: 'right', variant: 'number' };
}

function HeaderCell({ title, flex, align, direction, onPress }) {
  const Container = onPress ? Touchable : View;
  const style = { flex, gap: spacing.xxs, justifyContent: align === 'left' ? 'flex-start' : 'flex-end' };
  return (
    <Container style={[ROW_STYLE, style]} {...(onPress && { onPress, label: title })}>
      <Text variant="meta" color={direction ? 'text' : 'muted'} align={align}>
        {title}
      </Text>
      {direction !== null && <Icon name={direction > 0 ? 'arrow-up' : 'arrow-down'} size="small" />}
    </Container>
  );
}

/**
 * A sortable table for wide layouts. A column is `{ title, getValue, format, isText }`, where `getValue(row)` returns
 * the number or string to sort by and `format(value, row)` its text. The first column names the row. `maxRowCount`
 * applies after sorting. Pass `isSortable={false}` while `rows` is only part of the data.
 */
export function DataTable({ columns, rows, isSortable = true, maxRowCount, onPressRow }) {
  const [sort, setSort] = useState({ columnIndex: null, direction: 1 });
  const layouts = columns.map(getCellLayout);
  const sortedColumn = isSortable ? columns[sort.columnIndex] : undefined;
  const shownRows = sortRows(rows, sortedColumn, sort.direction).slice(0, maxRowCount);
  const RowContainer = onPressRow ? Touchable : View;

  function handleSort(columnIndex) {
    const firstDirection = layouts[columnIndex].align === 'left' ? 1 : -1;
    setSort({ columnIndex, direction: sort.columnIndex === columnIndex ? -sort.direction : firstDirection });
  }

  return (
    <RowGroup>
      <View style={ROW_STYLE}>
        {columns.map((column, index) => (
          <HeaderCell
            key={column.title}
            title={column.title}
            {...layouts[index]}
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
              variant={layouts[index].variant}
              align={layouts[index].align}
              style={{ flex: layouts[index].flex }}
            >
              {format(getValue(row), row)}
            </Text>
          ))}
        </RowContainer>
      ))}
    </RowGroup>
  );
}
