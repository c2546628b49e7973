import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/Components/Controls/Chip';
import { Note } from '@/Components/Controls/Note';
import { TextField } from '@/Components/Controls/TextField';
import { useImportValues } from '@/Components/Data/useImportValues';
import { usePagedEditing } from '@/Components/Data/usePagedEditing';
import { ValuesHeader } from '@/Components/Data/ValuesHeader';
import { Field } from '@/Components/Fields/Field';
import { readSlice } from '@/Components/Fields/textSlice';
import { useFieldError, useToolState } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

const VALUES_FIELD = { name: 'valuesText', keypad: 'list' };
const VISIBLE_LINE_COUNT = 4;
const MAX_PREVIEW_LENGTH = 300;
// A native text input lays out all of its text on every change, so longer text is edited in pages.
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

function ValuesPreview({ onEdit, ...textFieldProps }) {
  const inputRef = useRef(null);
  const previewText = useToolState(selectPreviewText);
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
        <Chip icon="edit-2" label="Edit" aria-label="Edit values" onPress={onEdit} />
      </Note>
    </>
  );
}

function PageControls({ page, showPreviousPage, showNextPage }) {
  return (
    <Note text={`Editing the part from line ${page.lineNumber}.`}>
      <Chip
        icon="chevron-left"
        aria-label="Previous part"
        disabled={page.prefixLength === 0}
        onPress={showPreviousPage}
      />
      <Chip
        icon="chevron-right"
        aria-label="Next part"
        disabled={page.suffixLength === 0}
        onPress={showNextPage}
      />
    </Note>
  );
}

/** While `isAsking` about commas the text is not at fault, so the field does not turn red. */
export function ValuesField({ isAsking }) {
  const { fontScale } = useWindowDimensions();
  const isTextLong = useToolState(selectIsTextLong);
  const error = useFieldError(VALUES_FIELD.name);
  const { replaceValues } = useImportValues();
  const { isActive, page, editFirstPage, ...pageActions } = usePagedEditing(VALUES_FIELD);

  /** A long system paste gets the checks, the preview and the Undo of the Paste button. */
  function handlePasteText(text) {
    const isImport = readSlice(text, page).length > MAX_INLINE_LENGTH;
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
  if (isTextLong && !isActive) return <ValuesPreview onEdit={editFirstPage} {...textFieldProps} />;

  return (
    <>
      <Field
        {...VALUES_FIELD}
        {...textFieldProps}
        label="Values"
        placeholder="Type or paste numbers"
        slice={page}
        autoFocus={isTextLong}
        submitBehavior="newline"
        onSubmitEditing={undefined}
        onPasteText={handlePasteText}
      />
      {page && <PageControls page={page} {...pageActions} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize, lineHeight, marginBottom: SPACING.sm, textAlignVertical: 'top' },
});
