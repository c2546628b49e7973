import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveButton } from '@/Components/Tool/SaveButton';
import { ShareButton } from '@/Components/Tool/ShareButton';
import { useColors } from '@/hooks/useColors';
import { useToolContext, useToolState } from '@/hooks/useToolContext';
import { BORDER_WIDTHS, SPACING } from '@/theme/dimensions';
import { formatShareText } from '@/tools/shared/formatShareText';
import { getTool } from '@/tools/toolRegistry';

export function ToolActionBar() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { formatCsv } = getTool(useToolContext().toolId);
  // Inside the debounce the status is not known yet, and a press evaluates the inputs first.
  const isDisabled = useToolState(
    ({ outcome, inputs, evaluatedInputs }) =>
      outcome.status !== 'solved' && inputs === evaluatedInputs,
  );
  const buttonProps = { disabled: isDisabled, style: styles.button };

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
          disabled={isDisabled}
        />
      )}
      <SaveButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTHS.outline,
  },
  button: { flexGrow: 1, minWidth: '35%' },
});
