import { StyleSheet, View } from 'react-native';
import type { SavedDesign } from '../../../schemas/savedDesign';
import { Spacing } from '../../theme';
import { Row } from '../ui';
import { DesignCard } from './DesignCard';
import type { DesignActions } from './useDesignActions';

interface DesignRowProps {
  designs: SavedDesign[];
  columnCount: number;
  actions: DesignActions;
}

export function splitIntoRows(
  designs: SavedDesign[],
  columnCount: number,
): SavedDesign[][] {
  return Array.from(
    { length: Math.ceil(designs.length / columnCount) },
    (_, index) => designs.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/** One row of the grid. Empty cells keep the cards of a short row at their width. */
export function DesignRow({ designs, columnCount, actions }: DesignRowProps) {
  return (
    <Row gap={Spacing.md} align="flex-start">
      {designs.map(design => (
        <DesignCard
          key={design.id}
          design={design}
          isOpening={actions.openingId === design.id}
          onOpen={actions.openDesign}
          onShowOptions={actions.showOptions}
        />
      ))}
      {Array.from({ length: columnCount - designs.length }, (_, index) => (
        <View key={index} style={styles.emptyCell} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ emptyCell: { flex: 1 } });
