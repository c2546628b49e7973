import { useRef } from 'react';

import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useEditorState } from '@/hooks/useToolContext';
import { FUNCTION_TYPES } from '@/tools/graph/functionTypes';

/**
 * All function types at once. While a field is edited they share one scrolling row, centered on
 * `selectedType`, which leaves more height for the plot.
 */
export function TypePicker({ selectedType, onChange }) {
  const rowWidth = useContentWidth();
  const scrollViewRef = useRef(null);
  const isEditing = useEditorState((state) => state.activeField !== null);

  function centerChip({ nativeEvent: { layout } }) {
    const x = Math.max(0, layout.x + (layout.width - rowWidth) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ChipRow isScrollable={isEditing} label="Function type" scrollViewRef={scrollViewRef}>
      {Object.entries(FUNCTION_TYPES).map(([type, { label }]) => (
        <Chip
          key={type}
          label={label}
          isSelected={type === selectedType}
          onLayout={type === selectedType ? centerChip : undefined}
          onPress={() => type !== selectedType && onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
