import { useTranslation } from 'react-i18next';
import type { Bounds, Point } from '../../engine/geometry/types';
import { FieldPair } from '../app/FieldPair';
import { NumberField } from '../ui';

interface PositionFieldsProps {
  /** The front-left corner of the item. */
  corner: Point;
  offsetLimits: Bounds;
  onMove(offset: Point): void;
}

/** The way to place the item without dragging. */
export function PositionFields({
  corner,
  offsetLimits,
  onMove,
}: PositionFieldsProps) {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <NumberField
        label={t('burn.position.fromLeft')}
        unit={t('common.units.mm')}
        value={corner.x}
        range={{
          min: corner.x + offsetLimits.minX,
          max: corner.x + offsetLimits.maxX,
        }}
        onCommit={x => onMove({ x: x - corner.x, y: 0 })}
      />
      <NumberField
        label={t('burn.position.fromFront')}
        unit={t('common.units.mm')}
        value={corner.y}
        range={{
          min: corner.y + offsetLimits.minY,
          max: corner.y + offsetLimits.maxY,
        }}
        onCommit={y => onMove({ x: 0, y: y - corner.y })}
      />
    </FieldPair>
  );
}
