import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { SegmentedControl } from '@/Components/Controls/SegmentedControl';
import { Formula } from '@/Components/Formula/Formula';
import { useColors } from '@/hooks/useColors';
import { BORDER_WIDTHS, RADII, SIZES, SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

const GUTTER_WIDTH = SIZES.stepBadge + SPACING.md;

function Step({ step, stepNumber, isLast, inset }) {
  const colors = useColors();
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.gutter}>
        <View style={[styles.badge, { backgroundColor: colors.accentBackground }]}>
          <AppText variant="chip" color="accent" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {stepNumber}
          </AppText>
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <AppText>{step.text}</AppText>
        {Boolean(step.expr) && (
          <Formula latex={step.expr} minSize="stepMinimum" inset={inset + GUTTER_WIDTH} />
        )}
      </View>
    </View>
  );
}

/**
 * The numbered steps of an explanation, with a tab for each of its `methods`. `inset` is the width
 * that the surrounding card takes.
 */
export function StepList({ explanation, inset = 0 }) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { methods = [] } = explanation;
  const methodIndex = selectedIndex < methods.length ? selectedIndex : 0;
  const { steps } = methods[methodIndex] ?? explanation;

  return (
    <>
      {methods.length > 1 && (
        <SegmentedControl
          label="Method"
          options={methods.map(({ label }, index) => ({ label, value: index }))}
          value={methodIndex}
          onChange={setSelectedIndex}
        />
      )}
      <View role="list">
        {steps.map((step, index) => (
          <Step
            key={index}
            step={step}
            stepNumber={index + 1}
            isLast={index === steps.length - 1}
            inset={inset}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  gutter: { width: SIZES.stepBadge, alignItems: 'center' },
  badge: {
    width: SIZES.stepBadge,
    height: SIZES.stepBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
  },
  connector: { flex: 1, width: BORDER_WIDTHS.outline, marginVertical: SPACING.xxs },
  content: { flex: 1, gap: SPACING.xs + SPACING.xxs, paddingTop: SPACING.xxs },
  spaced: { paddingBottom: SPACING.lg },
});
