import { Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { BORDER_WIDTHS, RADII, SIZES, SPACING } from '@/theme/dimensions';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

const FOCUS_RING_WIDTH = 3;

function getFrameStyle(colors, { isActive, isInvalid }) {
  if (isInvalid) return { backgroundColor: colors.errorBackground, borderColor: colors.errorText };
  return {
    backgroundColor: colors.cardBackground,
    borderColor: isActive ? colors.accent : colors.inputBorder,
    outlineColor: colors.accentBackground,
    outlineWidth: isActive ? FOCUS_RING_WIDTH : 0,
  };
}

/**
 * A bordered TextInput. `leading` is drawn before the text and `header` above it. A tap anywhere in
 * the frame focuses `inputRef`.
 */
export function TextField({
  inputRef,
  containerRef,
  leading,
  header,
  isActive = false,
  isInvalid = false,
  isCentered = false,
  style,
  inputStyle,
  ...inputProps
}) {
  const colors = useColors();
  // On Android, centered text counts as scrollable, so a drag on it would not scroll the screen.
  const ignoresTouches = isCentered && !isActive && Platform.OS === 'android';
  return (
    <Pressable
      ref={containerRef}
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
      style={[styles.frame, getFrameStyle(colors, { isActive, isInvalid }), style]}
    >
      {header}
      {/* If this view were flattened on focus, Android would detach the input and blur it. */}
      <View style={[styles.row, ignoresTouches && styles.untouchable]} collapsable={false}>
        {leading}
        <TextInput
          ref={inputRef}
          aria-invalid={isInvalid}
          cursorColor={colors.accent}
          // iOS tints its caret with this color. Android would use it as an opaque highlight.
          selectionColor={Platform.OS === 'ios' ? colors.accent : colors.accentBackground}
          selectionHandleColor={colors.accent}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            { color: colors.textPrimary },
            isCentered && styles.centered,
            inputStyle,
          ]}
          {...inputProps}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + SPACING.xxs },
  untouchable: { pointerEvents: 'none' },
  centered: { textAlign: 'center' },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.controlHeight - 2 * BORDER_WIDTHS.outline,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
