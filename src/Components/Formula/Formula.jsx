import { memo, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { AppText } from '@/Components/Controls/AppText';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { CARD_INSET } from '@/theme/dimensions';
import { FONT_FAMILIES, FORMULA_SIZES } from '@/theme/typography';
import { formatSpeech } from '@/typesetting/formatSpeech';
import { layoutFormula } from '@/typesetting/layout/layoutFormula';

// Android draws an SVG into a bitmap, and closes the app if that is too large. In square points.
const MAX_DRAWING_AREA = 500_000;

/**
 * Typesets `latex`. `size` and `minSize` are keys of FORMULA_SIZES, `color` is a color token's
 * name, and `suffix` is users' text to append. `inset` is how much of the screen's content width
 * is unavailable, so that lines break in the first render, without a measuring pass.
 */
export const Formula = memo(function Formula({
  latex,
  suffix,
  size = 'step',
  minSize = size,
  color = 'textPrimary',
  inset = CARD_INSET,
  maxFontScale,
  isDecorative = false,
}) {
  const colors = useColors();
  const fontScale = useFontScale(maxFontScale);
  const maxWidth = useContentWidth() - inset;
  const fontSize = FORMULA_SIZES[size] * fontScale;
  const minFontSize = FORMULA_SIZES[minSize] * fontScale;

  const { width, height, textRuns, paths } = useMemo(
    () => layoutFormula(latex, { fontSize, minFontSize, maxWidth, suffix }),
    [latex, fontSize, minFontSize, maxWidth, suffix],
  );
  const accessibilityProps = useMemo(() => {
    if (isDecorative) return { 'aria-hidden': true };
    const speech = formatSpeech(latex);
    return { accessible: true, role: 'img', 'aria-label': suffix ? `${speech} ${suffix}` : speech };
  }, [latex, suffix, isDecorative]);

  if (width * height > MAX_DRAWING_AREA) {
    return <AppText color="textSecondary">Too long to show here. Share sends it as text.</AppText>;
  }

  const getFill = ({ isSecondary }) => (isSecondary ? colors.textSecondary : colors[color]);
  const drawing = (
    <View {...accessibilityProps} style={{ width, height, pointerEvents: 'box-only' }}>
      <Svg width={width} height={height}>
        {textRuns.map((run, index) => (
          <SvgText
            key={index}
            x={run.x.join(' ')}
            y={run.y.join(' ')}
            fontFamily={FONT_FAMILIES[run.font]}
            fontSize={run.fontSize}
            // Native kerning would shift glyphs that are adjacent only in this string.
            kerning={0}
            fill={getFill(run)}
          >
            {run.text}
          </SvgText>
        ))}
        {paths.map((path, index) => (
          <Path key={index} d={path.data} fill={getFill(path)} />
        ))}
      </Svg>
    </View>
  );

  if (width <= maxWidth) return drawing;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="always"
      tabIndex={0}
      style={{ width: maxWidth, flexGrow: 0 }}
    >
      {drawing}
    </ScrollView>
  );
});
