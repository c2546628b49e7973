import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/Components/Controls/AppText';
import { IconButton } from '@/Components/Controls/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useColors } from '@/hooks/useColors';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

// The content scrolls only at the highest snap point, so there is just one.
const SNAP_POINTS = ['80%'];
const ANIMATION_CONFIG = { duration: DURATIONS_MS.long };

function Backdrop(backdropProps) {
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[backdropProps.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function Background({ style }) {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.cardBackground }]} />;
}

function Handle() {
  const colors = useColors();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
    </View>
  );
}

/** A bottom sheet over its parent, shown while it is mounted. `onClose` must unmount it. */
export function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const closeSheet = useCallback(() => sheetRef.current.close(), []);
  useBackButton(closeSheet);
  useAnnouncement(title);

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      enableDynamicSizing={false}
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // A sideways drag must reach a formula that scrolls.
      activeOffsetY={[-SPACING.sm, SPACING.sm]}
      snapPoints={SNAP_POINTS}
      topInset={insets.top}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
    >
      <View onAccessibilityEscape={closeSheet} collapsable={false} style={styles.body}>
        <View style={[styles.column, styles.header]}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="x" label="Close" onPress={closeSheet} />
        </View>
        <BottomSheetScrollView tabIndex={0}>
          <View
            style={[styles.column, styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.moduleCard, borderTopRightRadius: RADII.moduleCard },
  handleArea: { alignItems: 'center', paddingVertical: SPACING.md },
  handle: { width: SIZES.touchTarget, height: SPACING.xs, borderRadius: RADII.pill },
  body: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md },
});
