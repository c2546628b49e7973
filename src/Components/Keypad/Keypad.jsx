import { useCallback, useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Key } from '@/Components/Keypad/Key';
import {
  DONE_KEY,
  KEYPAD_LAYOUTS,
  NEXT_KEY,
  VARIABLE_KEY,
  defineLetterKey,
} from '@/Components/Keypad/keypadLayouts';
import { KeypadToolbar } from '@/Components/Keypad/KeypadToolbar';
import { useSystemKeyboard } from '@/Components/Keypad/useSystemKeyboard';
import { useBackButton } from '@/hooks/useBackButton';
import { useColors } from '@/hooks/useColors';
import { useEditorState, useToolContext } from '@/hooks/useToolContext';
import { selectNextFieldName } from '@/stores/editorStore';
import { RADII, SIZES, SPACING } from '@/theme/dimensions';

const SHORT_WINDOW_HEIGHT = 700;

// With a mouse, a press on a key would otherwise take the focus from the field.
const preventFocusChange = (event) => event.preventDefault();

/** The keys for the field that is being edited. */
export function Keypad({ layout }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { editorStore } = useToolContext();
  const variable = useEditorState((state) => state.activeField?.variable);
  const variableKey = useMemo(() => defineLetterKey(variable), [variable]);
  const nextKey = useEditorState((state) => (selectNextFieldName(state) ? NEXT_KEY : DONE_KEY));
  const { rows, hasToolbar, layoutAfterInsert } = KEYPAD_LAYOUTS[layout];

  useSystemKeyboard(layout === 'system');
  useBackButton(editorStore.getState().stopEditing);

  const handleKeyPress = useCallback(
    (key) => {
      const editor = editorStore.getState();
      if (key.command) editor[key.command]();
      if (key.layout) editor.setLayout(key.layout);
      if (key.edit) editor.getActiveHandle()?.applyEdit(key.edit);
      if (key.edit?.type === 'insert' && layoutAfterInsert) editor.setLayout(layoutAfterInsert);
    },
    [editorStore, layoutAfterInsert],
  );

  const fieldKeys = new Map([
    [VARIABLE_KEY, variableKey],
    [NEXT_KEY, nextKey],
  ]);
  const gap = isShortWindow ? SPACING.xs : SPACING.xs + SPACING.xxs;
  const rowHeight = isShortWindow ? SIZES.touchTarget : SIZES.keyHeight;
  const paddingBottom = Math.max(insets.bottom, SPACING.sm);

  return (
    <View
      role="toolbar"
      aria-label="Keypad"
      onMouseDown={preventFocusChange}
      style={[styles.keypad, { gap, paddingBottom, backgroundColor: colors.controlBackground }]}
    >
      {hasToolbar && <KeypadToolbar nextLabel={nextKey.label} />}
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap, height: rowHeight }]}>
          {row.map((key, columnIndex) => (
            <Key
              key={columnIndex}
              definition={fieldKeys.get(key) ?? key}
              onPress={handleKeyPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    padding: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  row: { flexDirection: 'row' },
});
