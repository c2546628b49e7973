import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

/**
 * Lays out chips in rows that wrap or, with `isScrollable`, in one row that scrolls under its
 * parent's padding. `label` makes it a radio group with that accessible name.
 */
export function ChipRow({ label, isScrollable = false, scrollViewRef, onScroll, children }) {
  const groupProps = label && { role: 'radiogroup', 'aria-label': label };
  if (!isScrollable) {
    return (
      <View {...groupProps} style={[styles.row, styles.wrapping]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={onScroll}
      scrollEventThrottle={16}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
    >
      <View {...groupProps} style={[styles.row, styles.scrollContent]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xs + SPACING.xxs },
  wrapping: { maxWidth: '100%', flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
