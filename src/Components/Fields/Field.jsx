import { AppText } from '@/Components/Controls/AppText';
import { TextField } from '@/Components/Controls/TextField';
import { useFieldEditing } from '@/Components/Fields/useFieldEditing';
import { useFittedFontSize } from '@/Components/Fields/useFittedFontSize';
import { Formula } from '@/Components/Formula/Formula';
import { useFieldError } from '@/hooks/useToolContext';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

function FieldLabel({ latex, caption }) {
  if (latex) {
    return (
      <Formula
        isDecorative
        latex={latex}
        size="label"
        color="textSecondary"
        maxFontScale={MAX_CHROME_FONT_SCALE}
      />
    );
  }
  if (!caption) return null;
  return (
    <AppText
      aria-hidden
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      {caption}
    </AppText>
  );
}

/**
 * The text field for the tool input at path `name`. `label` is its accessible name, and it shows
 * `latex` or `caption` before the text. `keypad` is 'number', 'expression', 'list' or 'system', and
 * `variable` is the letter on the variable key. `onPasteText` receives the text after a paste, and
 * returns true to keep it out of the field. Other props go to TextField.
 * With `slice` (see textSlice.js), the field shows and edits only that part of the input.
 */
export function Field({
  name,
  label,
  latex,
  caption,
  keypad = 'number',
  variable = 'x',
  slice,
  onPasteText,
  inputStyle,
  ...textFieldProps
}) {
  const editingProps = useFieldEditing({ name, keypad, variable, slice, onPasteText });
  const { fontSize, onLayout } = useFittedFontSize(editingProps.value);
  const error = useFieldError(name);

  return (
    <TextField
      aria-label={label}
      accessibilityHint={error}
      isInvalid={error !== undefined}
      leading={<FieldLabel latex={latex} caption={caption} />}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      inputStyle={[{ fontSize }, inputStyle]}
      onLayout={onLayout}
      {...editingProps}
      {...textFieldProps}
    />
  );
}
