import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { PlainIconButton } from '@/Components/Graph/PlainIconButton';
import { useContentWidth } from '@/hooks/useContentWidth';
import { CARD_INSET, SIZES, SPACING } from '@/theme/dimensions';
import { FUNCTION_TYPES } from '@/tools/graph/functionTypes';

/** One scrolling row of function types, centered on `selectedType`. A chevron shows there are more. */
export function TypePicker({ selectedType, onChange }) {
  const rowWidth = useContentWidth() - CARD_INSET - SIZES.touchTarget;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const chipCentersRef = useRef({});
  const [isAtEnd, setIsAtEnd] = useState(false);

  const scrollRow = useCallback(
    (x) => scrollViewRef.current?.scrollTo({ x: Math.max(0, x), animated: !isMotionReduced }),
    [isMotionReduced],
  );
  const centerSelectedChip = useCallback(() => {
    scrollRow((chipCentersRef.current[selectedType] ?? 0) - rowWidth / 2);
  }, [scrollRow, selectedType, rowWidth]);
  useEffect(centerSelectedChip, [centerSelectedChip]);

  function recordChipLayout(type, { x, width }) {
    chipCentersRef.current[type] = x + width / 2;
    if (type === selectedType) centerSelectedChip();
  }

  function recordScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    offsetRef.current = contentOffset.x;
    setIsAtEnd(contentOffset.x + layoutMeasurement.width >= contentSize.width - SPACING.lg);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.chips}>
        <ChipRow
          isScrollable
          label="Function type"
          scrollViewRef={scrollViewRef}
          onScroll={recordScroll}
        >
          {Object.entries(FUNCTION_TYPES).map(([type, { label }]) => (
            <Chip
              key={type}
              label={label}
              isSelected={type === selectedType}
              onLayout={({ nativeEvent }) => recordChipLayout(type, nativeEvent.layout)}
              onPress={() => type !== selectedType && onChange(type)}
            />
          ))}
        </ChipRow>
      </View>
      <PlainIconButton
        icon={isAtEnd ? 'chevron-left' : 'chevron-right'}
        label="More function types"
        onPress={() => scrollRow(isAtEnd ? 0 : offsetRef.current + rowWidth + CARD_INSET)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.lg },
  // A scrolling ChipRow extends under this padding.
  chips: { flex: 1, paddingRight: SPACING.lg },
});
