import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveButton } from '@/Components/Tool/SaveButton';
import { ShareButton } from '@/Components/Tool/ShareButton';
import { useColors } from '@/hooks/useColors';
import { useFontScale } from '@/hooks/useFontScale';
import { useToolContext, useToolState } from '@/hooks/useToolContext';
import { BORDER_WIDTHS, SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';
import { formatShareText } from '@/tools/shared/formatShareText';
import { getTool } from '@/tools/toolRegistry';

// Not a percentage: Yoga resolves a percentage minWidth without subtracting the bar's padding.
const MIN_BUTTON_WIDTH = 104;

export function ToolActionBar() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { formatCsv } = getTool(useToolContext().toolId);
  // Inside the debounce the status is not known yet, and a press evaluates the inputs first.
  const isDisabled = useToolState(
    ({ outcome, inputs, evaluatedInputs }) =>
      outcome.status !== 'solved' && inputs === evaluatedInputs,
  );
  const isCompact = useFontScale() > 1 && formatCsv !== undefined;
  const buttonProps = {
    disabled: isDisabled,
    maxFontScale: MAX_CHROME_FONT_SCALE,
    style: isCompact ? styles.compactButton : styles.button,
    ...(isCompact && { icon: undefined }),
  };

  return (
    <View
      style={[
        styles.bar,
        {
          borderColor: colors.controlBackground,
          paddingBottom: Math.max(insets.bottom, SPACING.md),
        },
      ]}
    >
      <ShareButton label="Share" icon="share" formatBody={formatShareText} {...buttonProps} />
      {formatCsv && (
        <ShareButton
          label="CSV"
          aria-label="Share as CSV"
          formatBody={formatCsv}
          {...buttonProps}
          style={undefined}
        />
      )}
      <SaveButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTHS.outline,
  },
  button: { flexGrow: 1, minWidth: MIN_BUTTON_WIDTH },
  compactButton: { flexGrow: 1 },
});
