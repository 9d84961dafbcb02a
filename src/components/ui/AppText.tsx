import { Text, type TextProps, type TextStyle } from 'react-native';
import { Colors, Typography } from '../../theme';

export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof Typography;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = Colors.text,
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[Typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
