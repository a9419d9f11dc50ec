import { Children } from 'react';
import { Column } from './Column';
import { Row } from './Row';

/** Lays a few children out in equal columns. A long list belongs in a FlatList. */
export function Grid({ columnCount = 2, gap = 'xs', children }) {
  const cells = Children.toArray(children);
  const rowStarts = cells.map((_, index) => index).filter((index) => index % columnCount === 0);
  return (
    <Column gap={gap}>
      {rowStarts.map((rowStart) => (
        <Row key={rowStart} gap={gap} align="stretch">
          {Array.from({ length: columnCount }, (_, offset) => (
            <Column key={offset} fill>
              {cells[rowStart + offset]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
