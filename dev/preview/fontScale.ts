import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (!fontSize || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  return {
    ...props,
    style: [
      props.style,
      {
        fontSize: fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      },
    ],
  };
}

/** Imitates the phone's text size setting, which react-native-web lacks. */
export function applyFontScale(fontScale: number): void {
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  // Registered first, so it runs before the listeners of the components.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));
}
