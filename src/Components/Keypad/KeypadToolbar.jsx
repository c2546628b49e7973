import { StyleSheet, View } from 'react-native';

import { Chip } from '@/Components/Controls/Chip';
import { useEditorState, useToolContext } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

function ToolbarChip(chipProps) {
  return <Chip maxFontScale={MAX_CHROME_FONT_SCALE} {...chipProps} />;
}

/** The row above the expression keys and above the system keyboard. */
export function KeypadToolbar({ nextLabel }) {
  const { setLayout, stopEditing, focusNextField } = useToolContext().editorStore.getState();
  const layout = useEditorState((state) => state.layout);
  const fieldKeypad = useEditorState((state) => state.activeField?.keypad);
  const showsFieldKeypad = layout === fieldKeypad || layout === 'functions';

  return (
    <View style={styles.toolbar}>
      {!showsFieldKeypad && <ToolbarChip label="123" onPress={() => setLayout(fieldKeypad)} />}
      {layout !== 'system' && <ToolbarChip label="ABC" onPress={() => setLayout('system')} />}
      <View style={styles.spacer} />
      <ToolbarChip icon="chevron-down" aria-label="Hide keypad" onPress={stopEditing} />
      <ToolbarChip label={nextLabel} tone="selected" onPress={focusNextField} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  spacer: { flex: 1 },
});
