import { memo, useDeferredValue } from 'react';

import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { useSolution } from '@/hooks/useToolContext';

const SectionContent = memo(function SectionContent({ component: Section, solution, isStale }) {
  return (
    <ThemeProvider isStale={isStale}>
      <Section solution={solution} />
    </ThemeProvider>
  );
});

/**
 * Renders `component` with the last valid `solution` as a prop, greyed out while that is stale,
 * and renders nothing until there is one. It updates after the result card, at low priority, so a
 * long explanation delays neither the answer nor the next key press.
 */
export function SolutionSection({ component }) {
  const current = useSolution();
  const solution = useDeferredValue(current.solution, null);
  const isStale = useDeferredValue(current.isStale);
  return solution && <SectionContent component={component} solution={solution} isStale={isStale} />;
}
