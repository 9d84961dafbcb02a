import { screen } from '@testing-library/react-native';

/** Android's parser throws on the UI thread for anything else, such as `NaN`; a browser skips it. */
const PATH_DATA_PATTERN = /^(\s*M[\d\s,.E+\-ACHLMQSTVZ]*)?$/i;

export function listHostViews(typePattern, root = screen.UNSAFE_root) {
  return root.findAll(
    ({ type }) => typeof type === 'string' && typePattern.test(type),
  );
}

/** A reference resolves only inside its own `Svg`, whereas a browser searches the whole page. */
function isDrawable({ d = '', matrix = [], clipPath, fill }, definedNames) {
  return (
    PATH_DATA_PATTERN.test(d) &&
    matrix.every(Number.isFinite) &&
    [clipPath, fill?.brushRef].every(
      name => !name || definedNames.includes(name),
    )
  );
}

/** Returns the props of each mounted SVG element that a phone could not draw. */
export function listUndrawableSvgProps() {
  return listHostViews(/^RNSVGSvgView/).flatMap(svg => {
    const propsList = listHostViews(/^RNSVG/, svg).map(({ props }) => props);
    const definedNames = propsList.map(({ name }) => name);
    return propsList.filter(props => !isDrawable(props, definedNames));
  });
}
