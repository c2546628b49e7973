import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { Note } from '@/Components/Controls/Note';
import { TextField } from '@/Components/Controls/TextField';
import { Field } from '@/Components/Fields/Field';
import { readSlice } from '@/Components/Fields/textSlice';
import { usePagedEditing } from '@/Components/Fields/usePagedEditing';
import { useFontScale } from '@/hooks/useFontScale';
import { useFieldError, useToolState } from '@/hooks/useToolContext';
import { SIZES, SPACING } from '@/theme/dimensions';
import { TEXT_STYLES } from '@/theme/typography';

const VISIBLE_LINE_COUNT = 4;
const MAX_PREVIEW_LENGTH = 300;
// A native text input lays out all of its text on every change, so longer text is edited in pages.
const MAX_INLINE_LENGTH = 3000;
const { fontSize, lineHeight } = TEXT_STYLES.button;

/** True if the ListField of input `name` shows a preview until the user chooses to edit it. */
export function useIsListLong(name) {
  return useToolState(({ inputs }) => inputs[name].length > MAX_INLINE_LENGTH);
}

function ListHeader({ caption, actions }) {
  const captionStyle = { flexGrow: 1, flexBasis: SIZES.minFieldWidth * useFontScale() };
  return (
    <View style={styles.header}>
      <AppText variant="caption" color="textSecondary" style={captionStyle}>
        {caption}
      </AppText>
      <ChipRow>{actions}</ChipRow>
    </View>
  );
}

function ListPreview({ name, label, onEdit, ...textFieldProps }) {
  const inputRef = useRef(null);
  const previewText = useToolState(({ inputs }) =>
    inputs[name]
      .slice(0, MAX_PREVIEW_LENGTH)
      .split(/\r\n?|\n/, VISIBLE_LINE_COUNT)
      .join('\n'),
  );
  return (
    <>
      <TextField
        readOnly
        aria-label={label}
        inputRef={inputRef}
        value={previewText}
        {...textFieldProps}
      />
      <Note text="Only the start is shown.">
        <Chip
          icon="edit-2"
          label="Edit"
          aria-label={`Edit ${label.toLowerCase()}`}
          onPress={onEdit}
        />
      </Note>
    </>
  );
}

function PageControls({ page, showPreviousPage, showNextPage }) {
  const text =
    page.lineNumber > 1
      ? `Editing the part from line ${page.lineNumber}.`
      : 'Editing one part at a time.';
  return (
    <Note text={text}>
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

/**
 * The multiline field for the list of numbers in input `name`, under a `caption` and the `actions`
 * chips. After a system paste that is too long to edit whole, `onLongPaste` receives the new text
 * and must store it. `hidesError` keeps the field from turning red.
 */
export function ListField({
  name,
  label,
  caption = label,
  placeholder,
  actions,
  hidesError = false,
  onLongPaste,
}) {
  const field = { name, keypad: 'list' };
  const isLong = useIsListLong(name);
  const error = useFieldError(name);
  const { isActive, page, editFirstPage, ...pageActions } = usePagedEditing(field);

  function handlePasteText(text) {
    const isLongPaste = readSlice(text, page).length > MAX_INLINE_LENGTH;
    if (isLongPaste) onLongPaste(text);
    return isLongPaste;
  }

  const fieldProps = {
    label,
    multiline: true,
    header: <ListHeader caption={caption} actions={actions} />,
    isInvalid: error !== undefined && !hidesError,
    inputStyle: styles.input,
  };
  if (isLong && !isActive)
    return <ListPreview name={name} onEdit={editFirstPage} {...fieldProps} />;

  return (
    <>
      <Field
        {...field}
        {...fieldProps}
        placeholder={placeholder}
        slice={page}
        autoFocus={isLong}
        submitBehavior="newline"
        onSubmitEditing={undefined}
        onPasteText={handlePasteText}
      />
      {page && <PageControls page={page} {...pageActions} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  // Larger text shows fewer lines, so that the field still fits above the keypad.
  input: {
    height: VISIBLE_LINE_COUNT * lineHeight,
    fontSize,
    lineHeight,
    marginBottom: SPACING.sm,
    textAlignVertical: 'top',
  },
});
