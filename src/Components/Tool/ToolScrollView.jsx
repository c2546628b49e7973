import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveFieldScroll } from '@/hooks/useActiveFieldScroll';
import { useStores } from '@/hooks/useAppContext';
import { useInputsLoadedEffect } from '@/hooks/useInputsLoadedEffect';
import { useToolContext } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';

/** The area between a tool's header and footer. New inputs or a new `resetKey` show its top. */
export function ToolScrollView({ resetKey, children }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { layoutStore } = useStores();
  const { editorStore } = useToolContext();
  const { scrollViewProps, scrollViewRef, contentRef } = useActiveFieldScroll();

  const scrollToTop = useCallback(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [scrollViewRef, isMotionReduced]);
  useEffect(scrollToTop, [scrollToTop, resetKey]);
  useInputsLoadedEffect(scrollToTop);

  function publishLayout({ nativeEvent: { layout } }) {
    editorStore.setState({ scrollAreaHeight: layout.height });
    layoutStore.setState({ footerTop: insets.top + layout.y + layout.height });
  }
  useEffect(() => () => layoutStore.setState({ footerTop: null }), [layoutStore]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="always"
      onLayout={publishLayout}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
