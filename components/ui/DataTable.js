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

/**
 * A sortable table for wide layouts. A column is `{ title, getValue, format }`, where `getValue(row)` returns the
 * number or string to sort by and `format(value, row)` its text. The first column names the row.
 */
export function DataTable({ columns, rows, onPressRow }) {
  const [sort, setSort] = useState({ columnIndex: null, direction: 1 });
  const RowContainer = onPressRow ? Touchable : View;

  function handleSort(columnIndex) {
    const firstDirection = columnIndex === 0 ? 1 : -1;
    setSort({ columnIndex, direction: sort.columnIndex === columnIndex ? -sort.direction : firstDirection });
  }

  return (
    <RowGroup>
      <View style={ROW_STYLE}>
        {columns.map(({ title }, index) => (
          <Touchable
            key={title}
            label={title}
            onPress={() => handleSort(index)}
            style={[
              ROW_STYLE,
              { flex: index === 0 ? 2 : 1, gap: spacing.xxs, justifyContent: index === 0 ? 'flex-start' : 'flex-end' },
            ]}
          >
            <Text variant="meta" color={sort.columnIndex === index ? 'text' : 'muted'}>
              {title}
            </Text>
            {sort.columnIndex === index && <Icon name={sort.direction > 0 ? 'arrow-up' : 'arrow-down'} size="small" />}
          </Touchable>
        ))}
      </View>
      {sortRows(rows, columns[sort.columnIndex], sort.direction).map((row) => (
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
