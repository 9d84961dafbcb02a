import { G } from 'react-native-svg';

type GroupProps = { matrix?: number[]; transform?: number[] };

/**
 * On a phone, Reanimated animates an SVG group through its native `matrix` prop. The browser build
 * of react-native-svg knows the same six numbers only as `transform`.
 */
export function supportSvgMatrixProp(): void {
  Object.assign(G.prototype, {
    prepareProps: ({ matrix, ...props }: GroupProps) =>
      matrix ? { ...props, transform: matrix } : props,
  });
}
