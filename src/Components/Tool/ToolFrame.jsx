import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/Components/Controls/Screen';
import { Keypad } from '@/Components/Keypad/Keypad';
import { ExamplesSheet } from '@/Components/Tool/ExamplesSheet';
import { ToolActionBar } from '@/Components/Tool/ToolActionBar';
import { ToolHeader } from '@/Components/Tool/ToolHeader';
import { ToolScrollView } from '@/Components/Tool/ToolScrollView';
import { useEditorState, useToolContext } from '@/hooks/useToolContext';

function ToolFooter() {
  const layout = useEditorState((state) => state.layout);
  return layout ? <Keypad layout={layout} /> : <ToolActionBar />;
}

/**
 * The frame of every tool: header, scrolling `children`, and the keypad or the Share and Save bar.
 * `fieldNames` is the order for the Next key. `sheet` is a Sheet to show over the frame. A change
 * of `scrollResetKey` scrolls back to the top.
 */
export function ToolFrame({ fieldNames, sheet, scrollResetKey, children }) {
  const insets = useSafeAreaInsets();
  const { editorStore } = useToolContext();
  const [showsExamples, setShowsExamples] = useState(false);
  const hasSheet = showsExamples || Boolean(sheet);

  useEffect(() => editorStore.setState({ fieldNames }), [editorStore, fieldNames]);
  useEffect(() => {
    if (hasSheet) editorStore.getState().stopEditing();
  }, [editorStore, hasSheet]);

  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        // The footer already pads for the home indicator, which the keyboard covers.
        keyboardVerticalOffset={-insets.bottom}
        aria-hidden={hasSheet}
        // Otherwise aria-hidden decides whether this is a native view, and reparents the screen.
        collapsable={false}
        style={styles.frame}
      >
        <Screen>
          <ToolHeader onExamplesPress={() => setShowsExamples(true)} />
          <ToolScrollView resetKey={scrollResetKey}>{children}</ToolScrollView>
          <ToolFooter />
        </Screen>
      </KeyboardAvoidingView>
      {showsExamples ? <ExamplesSheet onClose={() => setShowsExamples(false)} /> : sheet}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
