import { Children, type ReactNode } from 'react';

import { Column, Row } from '@/components/ui/stack';
import type { SpacingName } from '@/constants/theme';

interface GridProps {
  columnCount: number;
  gap: SpacingName;
  children: ReactNode;
}

/** Lays its children out in equal columns. A short last row keeps the column width. */
export function Grid({ columnCount, gap, children }: GridProps) {
  const cells = Children.toArray(children);
  return (
    <Column gap={gap}>
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Column key={columnIndex} isFlexible>
              {cells[rowIndex * columnCount + columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
