import { G } from 'react-native-svg';

interface BrowserGroup {
  prepareProps(props: { matrix?: number[]; transform?: number[] }): object;
}

/**
 * On a phone, Reanimated animates an SVG group through its native `matrix` prop. The browser build
 * of react-native-svg knows the same six numbers only as `transform`.
 */
export function supportSvgMatrixProp(): void {
  const group = G.prototype as unknown as BrowserGroup;
  const { prepareProps } = group;
  group.prepareProps = ({ matrix, ...props }) =>
    prepareProps(matrix ? { ...props, transform: matrix } : props);
}
