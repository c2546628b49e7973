import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { SIZES } from '@/theme/dimensions';
import { LOGO_SHAPES, LOGO_SIZE } from '@/theme/logo';

export function Logo() {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={SIZES.logo}
      height={SIZES.logo}
      viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}
    >
      {LOGO_SHAPES.map(({ color, path }) => (
        <Path key={color} d={path} fill={colors.series[color]} />
      ))}
    </Svg>
  );
}
