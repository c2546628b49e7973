import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { useEditorState, useToolContext } from '@/hooks/useToolContext';
import { clampValue } from '@/math/plotting/viewport';
import { SPACING } from '@/theme/dimensions';

const ASPECT_RATIO = 0.9;
const MAX_WINDOW_FRACTION = 0.42;
const MIN_HEIGHT = 140;
/** The gap under the plot, the margins that ToolFrame scrolls to, and one line of error text. */
const RESERVED_HEIGHT = SPACING.md + 2 * SPACING.sm + SPACING.xl;

/**
 * Returns the plot's `height`, which shrinks while a field is edited so that both fit above the
 * keypad, and `isCompact` if it has. `controlsRef` is the view directly under the plot.
 */
export function usePlotHeight(controlsRef) {
  const { editorStore } = useToolContext();
  const activeField = useEditorState((state) => state.activeField);
  const scrollAreaHeight = useEditorState((state) => state.scrollAreaHeight);
  const [fieldBottom, setFieldBottom] = useState(0);
  const fullHeight = Math.round(
    Math.min(ASPECT_RATIO * useContentWidth(), MAX_WINDOW_FRACTION * useWindowDimensions().height),
  );

  useLayoutEffect(() => {
    const fieldView = editorStore.getState().getActiveHandle()?.containerRef.current;
    fieldView?.measureLayout(controlsRef.current, (left, top, width, height) =>
      setFieldBottom(top + height),
    );
  }, [editorStore, controlsRef, activeField]);

  const availableHeight = Math.floor(scrollAreaHeight - fieldBottom - RESERVED_HEIGHT);
  const height = activeField ? clampValue(availableHeight, MIN_HEIGHT, fullHeight) : fullHeight;
  return { height, isCompact: height < fullHeight };
}
