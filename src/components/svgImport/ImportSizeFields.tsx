import { useTranslation } from 'react-i18next';
import { getBoundsHeight, getBoundsWidth } from '../../engine/geometry/bounds';
import type { Bounds } from '../../engine/geometry/types';
import { describeSize } from '../../localization/measurements';
import { Colors } from '../../theme';
import { AppText, Notice, NumberField, Row } from '../ui';

const MIN_SIDE_MM = 1;
const SCALE_TOLERANCE = 1e-4;

interface ImportSizeFieldsProps {
  /** At the file's own size. */
  ownBounds: Bounds;
  hasPhysicalSize: boolean;
  scale: number;
  /** The scale at which the artwork fills the bed. */
  maxScale: number;
  onChange(scale: number): void;
}

/** Width and height, in proportion, with a line that says where the size comes from. */
export function ImportSizeFields({
  ownBounds,
  hasPhysicalSize,
  scale,
  maxScale,
  onChange,
}: ImportSizeFieldsProps) {
  const { t } = useTranslation();
  const sides = [
    { name: 'width', ownMm: getBoundsWidth(ownBounds) },
    { name: 'height', ownMm: getBoundsHeight(ownBounds) },
  ] as const;
  const size = describeSize(sides[0].ownMm, sides[1].ownMm);
  const isOwnSize = Math.abs(scale - 1) < SCALE_TOLERANCE;

  return (
    <>
      <Row align="flex-start">
        {sides.map(({ name, ownMm }) => (
          <NumberField
            key={name}
            label={t(`svgImport.${name}`)}
            aria-label={t(`svgImport.${name}Label`)}
            unit={t('common.units.mm')}
            value={ownMm * scale}
            range={{
              min: MIN_SIDE_MM,
              max: Math.round(ownMm * maxScale * 10) / 10,
            }}
            editable={ownMm * maxScale >= MIN_SIDE_MM}
            onCommit={sideMm => onChange(sideMm / ownMm)}
          />
        ))}
      </Row>
      {!hasPhysicalSize ? (
        <Notice
          tone="primary"
          icon="resize-outline"
          message={t('svgImport.size.unknown')}
        />
      ) : maxScale < 1 - SCALE_TOLERANCE ? (
        <Notice
          tone="warning"
          message={t('svgImport.size.tooLarge', { size })}
        />
      ) : (
        <AppText variant="caption" color={Colors.textSecondary}>
          {isOwnSize
            ? t('svgImport.size.own')
            : t('svgImport.size.changed', { size })}
        </AppText>
      )}
    </>
  );
}
