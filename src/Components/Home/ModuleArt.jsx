import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

const HISTOGRAM_HEIGHTS = [16, 36, 60, 45, 22];

function Parabola({ colors }) {
  return (
    <>
      <Path d="M4 50H128M42 5V72" strokeWidth={1.5} opacity={0.35} />
      <Path d="M27 7Q73 131 119 7" />
      {[47.5, 98.5].map((x) => (
        <Circle key={x} cx={x} cy={50} r={4.5} strokeWidth={2.5} fill={colors.cardBackground} />
      ))}
    </>
  );
}

function Vectors({ colors }) {
  return (
    <>
      <Path d="M20 66L45 19L119 10L94 57Z" stroke="none" fill={colors.accent} opacity={0.16} />
      <Path d="M20 66L45 19M36 25L45 19L47 30M20 66L94 57M84 51L94 57L86 64" />
    </>
  );
}

function AreaUnderCurve({ colors }) {
  return (
    <>
      <Path
        d="M40 68V23C58 20 70 44 88 44Q92 44 95 43V68Z"
        stroke="none"
        fill={colors.accent}
        opacity={0.2}
      />
      <Path d="M4 68H128" strokeWidth={1.5} opacity={0.35} />
      <Path d="M7 55C16 40 28 25 40 23C58 20 70 44 88 44C104 44 116 30 125 12" />
    </>
  );
}

function Histogram({ colors }) {
  return HISTOGRAM_HEIGHTS.map((height, index) => (
    <Rect
      key={index}
      x={15 + index * 21}
      y={70 - height}
      width={18}
      height={height}
      rx={5}
      stroke="none"
      fill={colors.accent}
      opacity={height === Math.max(...HISTOGRAM_HEIGHTS) ? 1 : 0.42}
    />
  ));
}

const DRAWINGS = {
  juniorHigh: Parabola,
  highSchool: Vectors,
  engineering: AreaUnderCurve,
  dataAnalysis: Histogram,
};

/** A module's illustration, scaled to fit its parent. */
export function ModuleArt({ moduleId }) {
  const colors = useColors();
  const Drawing = DRAWINGS[moduleId];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 132 76">
      <G
        fill="none"
        stroke={colors.accent}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Drawing colors={colors} />
      </G>
    </Svg>
  );
}
