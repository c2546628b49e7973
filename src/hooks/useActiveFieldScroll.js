import { useCallback, useEffect, useRef } from 'react';

import { useToolContext } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';
import { getInputAtPath } from '@/tools/shared/inputPaths';

const MARGIN = SPACING.sm;
// Leaves room for one line of error text under the field.
const MESSAGE_HEIGHT = SPACING.xl;

function measureSpan(view, ancestor) {
  return new Promise((resolve) => {
    if (!view || !ancestor) {
      resolve(null);
      return;
    }
    view.measureLayout(
      ancestor,
      (left, top, width, height) => resolve({ top: top - MARGIN, bottom: top + height + MARGIN }),
      () => resolve(null),
    );
  });
}

/** Returns the offset nearest to `offset` that shows the field, and the answer too if both fit. */
function getScrollOffset({ offset, height }, field, answer) {
  const both = {
    top: Math.min(field.top, answer.top),
    bottom: Math.max(field.bottom, answer.bottom),
  };
  const span = both.bottom - both.top <= height ? both : field;
  return Math.max(0, Math.min(span.top, Math.max(offset, span.bottom - height)));
}

/** Returns the props and refs for a tool's ScrollView and content that keep the edited field in view. */
export function useActiveFieldScroll() {
  const { toolStore, editorStore, answerRef } = useToolContext();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);

  const revealActiveField = useCallback(
    async ({ onlyIfInView = false } = {}) => {
      const fieldView = editorStore.getState().getActiveHandle()?.containerRef.current;
      const fieldSpan = await measureSpan(fieldView, contentRef.current);
      if (!fieldSpan) return;
      const field = { top: fieldSpan.top, bottom: fieldSpan.bottom + MESSAGE_HEIGHT };
      const answer = await measureSpan(answerRef.current, contentRef.current);
      const viewport = {
        offset: offsetRef.current,
        height: editorStore.getState().scrollAreaHeight,
      };
      const isInView =
        field.bottom > viewport.offset && field.top < viewport.offset + viewport.height;
      if (onlyIfInView && !isInView) return;
      const y = getScrollOffset(viewport, field, answer ?? field);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    },
    [editorStore, answerRef],
  );

  useEffect(
    () => editorStore.subscribe(() => revealActiveField()),
    [editorStore, revealActiveField],
  );
  useEffect(
    () =>
      toolStore.subscribe((state, previousState) => {
        const name = editorStore.getState().activeField?.name;
        const getText = ({ evaluatedInputs }) => getInputAtPath(evaluatedInputs, name);
        if (name && getText(state) !== getText(previousState)) revealActiveField();
      }),
    [toolStore, editorStore, revealActiveField],
  );

  const scrollViewProps = {
    scrollEventThrottle: 16,
    // A user who has scrolled away to open a section stays there until they type again.
    onContentSizeChange: () => revealActiveField({ onlyIfInView: true }),
    onScroll({ nativeEvent }) {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
  };
  return { scrollViewProps, scrollViewRef, contentRef };
}
