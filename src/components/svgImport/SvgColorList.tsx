import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SvgObject } from '../../../schemas/designObject';
import { OPERATIONS } from '../../../schemas/material';
import { WHITE_HEX } from '../../engine/svg/color';
import type {
  ColorOperation,
  OperationsByColor,
  SvgColor,
} from '../../engine/svg/types';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { describeFailure } from '../../localization/describeError';
import { describeSvgColor } from '../../localization/describeSvg';
import { getArtworkResolver } from '../../services/artworkResolver';
import { Colors, Radius, Spacing } from '../../theme';
import { CannotCutNotice } from '../editor/panels/CannotCutNotice';
import { AppText, Notice, Row, SegmentedControl, Skeleton } from '../ui';

const COLOR_OPERATIONS: ColorOperation[] = [...OPERATIONS, 'ignore'];
const SWATCH_SIZE = 20;
const ROW_HEIGHT = 72;

interface ColorRowProps {
  color: SvgColor;
  operation: ColorOperation;
  isPending: boolean;
  onChange(operation: ColorOperation): void;
}

function ColorRow({ color, operation, isPending, onChange }: ColorRowProps) {
  const { t } = useTranslation();
  const name = describeSvgColor(color);
  const hex = color.hex.toUpperCase();
  return (
    <View style={styles.row}>
      <Row>
        <View
          style={[
            styles.swatch,
            color.isHairline
              ? [styles.hairlineSwatch, { borderColor: color.hex }]
              : { backgroundColor: color.hex },
          ]}
        />
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        {isPending ? (
          <ActivityIndicator size="small" color={Colors.primary} />
        ) : (
          <AppText variant="caption" color={Colors.textSecondary}>
            {hex}
          </AppText>
        )}
      </Row>
      <SegmentedControl
        label={t('svgImport.colors.operationLabel', { name, hex })}
        options={COLOR_OPERATIONS.map(value => ({
          value,
          label: t(`common.operations.${value}`),
        }))}
        value={operation}
        onChange={onChange}
      />
    </View>
  );
}

interface SvgColorListProps {
  object: SvgObject;
  /** Must not reject. The list shows the change as pending until it resolves. */
  onChange(changes: OperationsByColor): Promise<void>;
}

/** An operation for each colour of an imported SVG. */
export function SvgColorList({ object, onChange }: SvgColorListProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { payload } = object;
  const [pending, setPending] = useState<OperationsByColor>({});
  const { value: composed, failure } = useAsyncResult(
    useCallback(
      () => getArtworkResolver(services).loadSvg(payload),
      [services, payload],
    ),
  );

  async function changeOperation(key: string, operation: ColorOperation) {
    // An earlier change may still be under way, so this one repeats it.
    const changes = { ...pending, [key]: operation };
    setPending(changes);
    await onChange(changes);
    setPending(latest => (latest === changes ? {} : latest));
  }

  if (failure) {
    return <Notice tone="danger" message={describeFailure(failure)} />;
  }
  if (!composed) {
    return (
      <Skeleton width="100%" height={ROW_HEIGHT} borderRadius={Radius.field} />
    );
  }
  const { colors } = composed.drawing;
  const operations = { ...payload.operationsByColor, ...pending };
  const getOperation = (color: SvgColor) =>
    operations[color.key] ?? color.proposedOperation;
  const isAllWhite = colors.every(({ hex }) => hex === WHITE_HEX);
  return (
    <View style={styles.list}>
      {colors.every(color => getOperation(color) === 'ignore') && (
        <Notice
          tone="warning"
          message={t(
            `svgImport.colors.${isAllWhite ? 'allWhite' : 'allIgnored'}`,
          )}
        />
      )}
      {colors.some(color => getOperation(color) === 'cut') && (
        <CannotCutNotice />
      )}
      {colors.map(color => (
        <ColorRow
          key={color.key}
          color={color}
          operation={getOperation(color)}
          isPending={color.key in pending}
          onChange={operation => changeOperation(color.key, operation)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.md },
  row: { gap: Spacing.xs + 2 },
  name: { flex: 1 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.borderStrong,
  },
  hairlineSwatch: { borderWidth: 2 },
});
