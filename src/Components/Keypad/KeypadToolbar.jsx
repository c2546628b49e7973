import { StyleSheet, View } from 'react-native';

import { Chip } from '@/Components/Controls/Chip';
import { useEditorState, useToolContext } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';

/** The row above the expression keys and above the system keyboard. */
export function KeypadToolbar({ nextLabel }) {
  const { setLayout, stopEditing, focusNextField } = useToolContext().editorStore.getState();
  const layout = useEditorState((state) => state.layout);
  const fieldKeypad = useEditorState((state) => state.activeField?.keypad);
  const showsFieldKeypad = layout === fieldKeypad || layout === 'functions';

  return (
    <View style={styles.toolbar}>
      {!showsFieldKeypad && <Chip label="123" onPress={() => setLayout(fieldKeypad)} />}
      {layout !== 'system' && <Chip label="ABC" onPress={() => setLayout('system')} />}
      <View style={styles.spacer} />
      <Chip icon="chevron-down" aria-label="Hide keypad" onPress={stopEditing} />
      <Chip label={nextLabel} tone="selected" onPress={focusNextField} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  spacer: { flex: 1 },
});
