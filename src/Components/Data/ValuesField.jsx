import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/Components/Controls/Chip';
import { Note } from '@/Components/Controls/Note';
import { TextField } from '@/Components/Controls/TextField';
import { useImportValues } from '@/Components/Data/useImportValues';
import { ValuesHeader } from '@/Components/Data/ValuesHeader';
import { Field } from '@/Components/Fields/Field';
import { useEditorState, useFieldError, useToolState } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';
import { MAX_TEXT_SIZE } from '@/tools/data/dataLimits';

const VALUES_FIELD = { name: 'valuesText', keypad: 'list' };
const VISIBLE_LINE_COUNT = 4;
const MAX_PREVIEW_LENGTH = 300;
// A native text input lays out all of its text on every change, so longer text shows as a preview.
const MAX_INLINE_LENGTH = 3000;
const { fontSize, lineHeight } = TEXT_STYLES.button;
// One element for every render, so that a key press does not render the header again.
const HEADER = <ValuesHeader />;

export const selectIsTextLong = ({ inputs }) => inputs.valuesText.length > MAX_INLINE_LENGTH;

function selectPreviewText({ inputs }) {
  return inputs.valuesText
    .slice(0, MAX_PREVIEW_LENGTH)
    .split(/\r\n?|\n/, VISIBLE_LINE_COUNT)
    .join('\n');
}

function ValuesPreview(textFieldProps) {
  const inputRef = useRef(null);
  const previewText = useToolState(selectPreviewText);
  const startEditing = useEditorState((state) => state.startEditing);

  return (
    <>
      <TextField
        readOnly
        aria-label="Values"
        inputRef={inputRef}
        value={previewText}
        {...textFieldProps}
      />
      <Note text="Only the start is shown.">
        <Chip
          icon="edit-2"
          label="Edit"
          aria-label="Edit all values"
          onPress={() => startEditing(VALUES_FIELD)}
        />
      </Note>
    </>
  );
}

/** While `isAsking` about commas the text is not at fault, so the field does not turn red. */
export function ValuesField({ isAsking }) {
  const { fontScale } = useWindowDimensions();
  const isTextLong = useToolState(selectIsTextLong);
  const isActive = useEditorState(({ activeField }) => activeField?.name === VALUES_FIELD.name);
  const error = useFieldError(VALUES_FIELD.name);
  const { replaceValues } = useImportValues();

  /** A long system paste gets the checks, the preview and the Undo of the Paste button. */
  function handlePasteText(text) {
    const isImport = text.length > (isTextLong ? MAX_TEXT_SIZE : MAX_INLINE_LENGTH);
    if (isImport) replaceValues(text);
    return isImport;
  }

  const height = VISIBLE_LINE_COUNT * lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const textFieldProps = {
    multiline: true,
    header: HEADER,
    isInvalid: error !== undefined && !isAsking,
    inputStyle: [styles.input, { height }],
  };
  if (isTextLong && !isActive) return <ValuesPreview {...textFieldProps} />;

  return (
    <Field
      {...VALUES_FIELD}
      {...textFieldProps}
      label="Values"
      placeholder="Type or paste numbers"
      autoFocus={isTextLong}
      submitBehavior="newline"
      onSubmitEditing={undefined}
      onPasteText={handlePasteText}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize, lineHeight, marginBottom: SPACING.sm, textAlignVertical: 'top' },
});
