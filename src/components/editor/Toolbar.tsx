import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../ui';

const TOOL_ICONS = {
  text: 'text-outline',
  shape: 'shapes-outline',
  art: 'flower-outline',
  draw: 'brush-outline',
  photo: 'image-outline',
  import: 'document-outline',
} satisfies Record<string, IconName>;

export type ToolName = keyof typeof TOOL_ICONS;

interface ToolbarProps {
  isVertical?: boolean;
  isDrawing: boolean;
  onSelectTool(toolName: ToolName): void;
}

export function Toolbar({ isVertical, isDrawing, onSelectTool }: ToolbarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="toolbar"
      aria-label={t('editor.toolbar.label')}
      style={isVertical ? styles.column : styles.row}
    >
      {(Object.keys(TOOL_ICONS) as ToolName[]).map(toolName => {
        const isActive = isDrawing && toolName === 'draw';
        return (
          <Touchable
            key={toolName}
            aria-label={t(`editor.toolbar.${toolName}`)}
            aria-selected={isActive}
            onPress={() => onSelectTool(toolName)}
            style={[
              styles.tool,
              !isVertical && styles.rowTool,
              isActive && styles.activeTool,
            ]}
          >
            <Icon
              name={TOOL_ICONS[toolName]}
              size={25}
              color={isActive ? Colors.onPrimaryTint : Colors.text}
            />
            <AppText
              variant="label"
              color={isActive ? Colors.onPrimaryTint : Colors.textSecondary}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`editor.toolbar.${toolName}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: Spacing.xs },
  tool: {
    alignItems: 'center',
    gap: Spacing.xs,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.field,
  },
  rowTool: { flex: 1 },
  activeTool: { backgroundColor: Colors.primaryTint },
});
