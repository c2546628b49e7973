import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { layoutHistogram } from '@/Components/Data/layoutHistogram';
import { ChartText } from '@/Components/Plot/ChartText';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { BORDER_WIDTHS, CARD_INSET, OPACITIES, SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

const BAR_OPACITY = 0.8;
const ARROW_SIZE = 7;
const REFERENCE_DASHES = '5 3';

function Axes({ layout: { countTicks, edgeLabels, axisX, baseline, height }, width, fontSize }) {
  const colors = useColors();
  return (
    <>
      {countTicks.map(({ text, y }) => (
        <G key={text}>
          <Line
            x1={axisX}
            x2={width}
            y1={y}
            y2={y}
            stroke={y === baseline ? colors.border : colors.gridLine}
          />
          <ChartText
            x={axisX - SPACING.xs}
            y={y + fontSize / 3}
            textAnchor="end"
            fontSize={fontSize}
          >
            {text}
          </ChartText>
        </G>
      ))}
      {edgeLabels.map(({ text, edgeX, x }) => (
        <G key={edgeX}>
          <Line
            x1={edgeX}
            x2={edgeX}
            y1={baseline}
            y2={baseline + SPACING.xs}
            stroke={colors.inputBorder}
          />
          <ChartText x={x} y={height - SPACING.xxs} fontSize={fontSize}>
            {text}
          </ChartText>
        </G>
      ))}
    </>
  );
}

/** Points off the chart from the end of the bars. A line there would suggest a false position. */
function EdgeArrow({ marker: { x, direction }, y, color }) {
  const baseX = x + direction * SPACING.xs;
  const path = `M${baseX} ${y - ARROW_SIZE}l${direction * ARROW_SIZE} ${ARROW_SIZE}L${baseX} ${y + ARROW_SIZE}Z`;
  return <Path d={path} fill={color} />;
}

function MarkerLine({ isDashed, color, ...coordinates }) {
  const colors = useColors();
  const lineProps = { ...coordinates, strokeWidth: BORDER_WIDTHS.outline };
  if (!isDashed) return <Line {...lineProps} stroke={color} />;
  return (
    <>
      <Line {...lineProps} stroke={colors.cardBackground} />
      <Line {...lineProps} stroke={color} strokeDasharray={REFERENCE_DASHES} />
    </>
  );
}

function Marker({ marker, layout: { top, baseline }, fontSize }) {
  const colors = useColors();
  const { name, text, x, labelX, direction } = marker;
  const isReference = name === 'reference';
  const color = isReference ? colors.series.orange : colors.textPrimary;
  return (
    <G>
      {direction === 0 ? (
        <MarkerLine x1={x} x2={x} y1={top} y2={baseline} color={color} isDashed={isReference} />
      ) : (
        <EdgeArrow marker={marker} y={baseline - 2 * ARROW_SIZE} color={color} />
      )}
      <ChartText x={labelX} y={fontSize} font="bodyBold" fontSize={fontSize} fill={color}>
        {text}
      </ChartText>
    </G>
  );
}

/** `selectedIndex` is the bar to highlight, or null. A tap on a bar calls `onBarPress(index)`. */
export function HistogramChart({ histogram, selectedIndex, onBarPress }) {
  const colors = useColors();
  const width = useContentWidth() - CARD_INSET;
  const fontScale = useFontScale(MAX_CHROME_FONT_SCALE);
  const fontSize = TEXT_STYLES.plotLabel.fontSize * fontScale;
  const layout = layoutHistogram(histogram, width, fontSize);
  const unselectedOpacity = selectedIndex === null ? BAR_OPACITY : OPACITIES.disabled;

  return (
    <View>
      <View accessible role="img" aria-label={histogram.description}>
        <Svg width={width} height={layout.height}>
          <Axes layout={layout} width={width} fontSize={fontSize} />
          {layout.bars.map(({ path }, index) => (
            <Path
              key={index}
              testID="histogram-bar"
              d={path}
              fill={colors.accent}
              fillOpacity={index === selectedIndex ? 1 : unselectedOpacity}
            />
          ))}
          {layout.markers.map((marker) => (
            <Marker key={marker.name} marker={marker} layout={layout} fontSize={fontSize} />
          ))}
        </Svg>
      </View>
      {layout.bars.map((bar, index) => (
        <FlatPressable
          key={index}
          aria-label={histogram.bars[index].description}
          onPress={() => onBarPress(index)}
          style={[styles.barTarget, { left: bar.x, width: bar.width }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  barTarget: { position: 'absolute', top: 0, bottom: 0 },
});
