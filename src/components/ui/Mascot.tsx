import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

const INK = '#2A1B13';
const WING = '#FFF8F0';
const EMBER = '#F26A1B';
const GLOW = '#FFB547';

export function Mascot({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Circle cx={100} cy={146} r={52} fill={GLOW} opacity={0.22} />
      <G
        stroke={INK}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M82 104C58 78 18 76 14 102c-3 24 36 34 68 14zM118 104c24-26 64-28 68-2 3 24-36 34-68 14z"
          fill={WING}
        />
        <Path
          d="M66 107c-10-6-20-8-30-7M134 107c10-6 20-8 30-7"
          fill="none"
          strokeWidth={3}
        />
        <Path d="M74 116c-10 26-4 52 26 74 30-22 36-48 26-74z" fill={EMBER} />
        <Path
          d="M100 142c-12 10-13 22 0 33 13-11 12-23 0-33z"
          fill="#FFD27A"
          stroke="none"
        />
        <Path d="M76 100h48l4 24c-16 10-40 10-56 0z" fill={INK} />
        <Path
          d="M86 40C82 26 74 19 64 17M114 40c4-14 12-21 22-23"
          fill="none"
        />
        <Circle cx={61} cy={16} r={6} fill={GLOW} strokeWidth={4} />
        <Circle cx={139} cy={16} r={6} fill={GLOW} strokeWidth={4} />
        <Ellipse cx={100} cy={72} rx={42} ry={36} fill="#FFE9D2" />
        <Path d="M91 84c5 6 13 6 18 0" fill="none" strokeWidth={4} />
      </G>
      {[83, 117].map(x => (
        <G key={x}>
          <Ellipse cx={x} cy={70} rx={6} ry={7.5} fill={INK} />
          <Circle cx={x + 2} cy={67} r={2.2} fill="#FFFFFF" />
        </G>
      ))}
      {[72, 128].map(x => (
        <Ellipse
          key={x}
          cx={x}
          cy={84}
          rx={7}
          ry={4.5}
          fill={EMBER}
          opacity={0.35}
        />
      ))}
    </Svg>
  );
}
