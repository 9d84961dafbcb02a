import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { LaserModel } from '../../../schemas/laserProfile';
import { Colors, DarkColors } from '../../theme';
import { MATERIAL_LOOKS } from '../../theme/materialLooks';

const [WOOD_COLOR, WOOD_EDGE_COLOR] = MATERIAL_LOOKS.wood.surfaceColors;

function Head({ x, y, beamEndY }: { x: number; y: number; beamEndY: number }) {
  return (
    <G>
      <Path
        d={`M${x} ${y + 14}V${beamEndY}`}
        stroke={Colors.selection}
        strokeWidth={1.4}
      />
      <Circle
        cx={x}
        cy={beamEndY}
        r={4}
        fill={DarkColors.progress}
        fillOpacity={0.4}
      />
      <Circle cx={x} cy={beamEndY} r={1.5} fill={Colors.white} />
      <Rect
        x={x - 5.5}
        y={y}
        width={11}
        height={15}
        rx={2.5}
        fill={Colors.primary}
      />
      <Path
        d={`M${x - 2.5} ${y + 4}h5m-5 3h5`}
        stroke={Colors.primaryTint}
        strokeLinecap="round"
      />
    </G>
  );
}

function CompactLaser() {
  return (
    <G>
      <Rect x={11} y={50} width={42} height={5} rx={2.5} fill={Colors.text} />
      <Path
        d="M15 51V17a4 4 0 0 1 4-4h26a4 4 0 0 1 4 4v34"
        fill="none"
        stroke={Colors.text}
        strokeWidth={4}
      />
      <Path d="M15 22h34" stroke={Colors.borderStrong} strokeWidth={2.5} />
      <Rect x={22} y={46} width={20} height={4} rx={1} fill={WOOD_EDGE_COLOR} />
      <Head x={32} y={18} beamEndY={46} />
    </G>
  );
}

function OpenFrameLaser({ frameColor }: { frameColor: string }) {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Ellipse cx={32} cy={43} rx={14} ry={5} fill={WOOD_EDGE_COLOR} />
      <Ellipse cx={32} cy={42} rx={14} ry={5} fill={WOOD_COLOR} />
      <Path
        d="M15 31h34l10 20H5zM6 51v4M58 51v4M11 39V20M53 39V20"
        fill="none"
        stroke={frameColor}
        strokeWidth={3}
      />
      <Path d="M11 20h42" stroke={frameColor} strokeWidth={4} />
      <Head x={32} y={13} beamEndY={42} />
    </G>
  );
}

interface LaserIllustrationProps {
  model: LaserModel;
  size: number;
}

/** A decorative picture of the kind of machine, not of a maker's product. */
export function LaserIllustration({ model, size }: LaserIllustrationProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      {model.startsWith('T1') ? (
        <CompactLaser />
      ) : (
        <OpenFrameLaser
          frameColor={model === 'GENERIC' ? Colors.borderStrong : Colors.text}
        />
      )}
    </Svg>
  );
}
