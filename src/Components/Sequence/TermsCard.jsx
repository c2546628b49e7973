import { StyleSheet, View } from 'react-native';

import { Card } from '@/Components/Controls/Card';
import { Formula } from '@/Components/Formula/Formula';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { BORDER_WIDTHS, CARD_INSET, SPACING } from '@/theme/dimensions';
import { FORMULA_SIZES } from '@/theme/typography';
import { formatSpeech } from '@/typesetting/formatSpeech';
import { layoutFormula } from '@/typesetting/layout/layoutFormula';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 56;
const BAR_RADIUS = 6;
const BAR_GAP = SPACING.xs;

/** True if the label of every bar is no wider than its column. */
function useCanFitLabels(bars) {
  const fontSize = FORMULA_SIZES.chip * useFontScale();
  const columnWidth = (useContentWidth() - CARD_INSET + BAR_GAP) / bars.length - BAR_GAP;
  return bars.every(({ latex }) => layoutFormula(latex, { fontSize }).width <= columnWidth);
}

/** `height` is signed, and `baselineOffset` is the height of the zero line above the bottom. */
function TermBar({ height, baselineOffset, latex }) {
  const colors = useColors();
  const drawnHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(height));
  const barStyle = {
    height: drawnHeight,
    marginBottom: height < 0 ? baselineOffset - drawnHeight : baselineOffset,
    backgroundColor: height === 0 ? colors.border : colors.accent,
  };
  return (
    <View style={styles.column}>
      {latex && <Formula isDecorative latex={latex} size="chip" />}
      <View testID="term-bar" style={[styles.bar, barStyle]} />
    </View>
  );
}

/** The first terms as a bar chart. Terms too long to label their bars are listed under it. */
export function TermsCard({ solution }) {
  const colors = useColors();
  const { chartBars } = solution;
  const [termList] = solution.answer.facts;
  const canFitLabels = useCanFitLabels(chartBars);

  const values = chartBars.map(({ value }) => value);
  const minValue = Math.min(0, ...values);
  const pointsPerUnit = CHART_HEIGHT / (Math.max(0, ...values) - minValue || 1);
  const baselineOffset = -minValue * pointsPerUnit;

  return (
    <Card title={termList.label}>
      <View
        accessible
        role="img"
        aria-label={`Bar chart of the first terms: ${formatSpeech(termList.expr)}`}
        style={styles.chart}
      >
        {minValue < 0 && (
          <View
            style={[styles.baseline, { bottom: baselineOffset, backgroundColor: colors.border }]}
          />
        )}
        {chartBars.map(({ value, latex }, index) => (
          <TermBar
            key={index}
            height={value * pointsPerUnit}
            baselineOffset={baselineOffset}
            latex={canFitLabels ? latex : null}
          />
        ))}
      </View>
      {!canFitLabels && <Formula isDecorative latex={termList.expr} size="label" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: BAR_GAP },
  baseline: { position: 'absolute', right: 0, left: 0, height: BORDER_WIDTHS.divider },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '100%', maxWidth: MAX_BAR_WIDTH, borderRadius: BAR_RADIUS },
});
