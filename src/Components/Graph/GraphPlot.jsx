import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/Components/Controls/Card';
import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { usePlotHeight } from '@/Components/Graph/usePlotHeight';
import { Plot, usePlotSize } from '@/Components/Plot/Plot';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';
import { useSolution, useToolContext } from '@/hooks/useToolContext';
import { createGraphPlot, fitGraphViewport } from '@/tools/graph/createGraphPlot';

const EMPTY_VIEWPORT = { xMin: -10, xMax: 10, yMin: -1, yMax: 1 };

function SolutionPlot({ solution, isStale, height, hasZoomControls, fitCount }) {
  const { result } = solution;
  const { width: innerWidth, height: innerHeight } = usePlotSize(height);
  const plotProps = useMemo(() => createGraphPlot(solution), [solution]);
  const viewport = useMemo(
    () => fitGraphViewport(result, { width: innerWidth, height: innerHeight }),
    [result, innerWidth, innerHeight],
  );
  useAnnouncement(isStale ? null : plotProps.description);

  return (
    <Plot
      isInteractive
      viewport={viewport}
      height={height}
      hasZoomControls={hasZoomControls}
      resetKey={`${fitCount} ${result.xMin} ${result.xMax}`}
      {...plotProps}
    />
  );
}

/** The last valid graph, greyed out while the inputs have none. */
export const GraphPlot = memo(function GraphPlot({ controlsRef, fitCount }) {
  const { answerRef } = useToolContext();
  const { solution, isStale } = useSolution();
  const { height, isCompact } = usePlotHeight(controlsRef);
  const isFirstFrame = useIsFirstFrame();
  if (isFirstFrame) return <Card style={{ height }} />;

  return (
    <View ref={answerRef} collapsable={false}>
      <ThemeProvider isStale={isStale}>
        {solution ? (
          <SolutionPlot
            solution={solution}
            isStale={isStale}
            height={height}
            hasZoomControls={!isCompact}
            fitCount={fitCount}
          />
        ) : (
          <Plot
            hasEqualScales
            description="Empty coordinate plane"
            viewport={EMPTY_VIEWPORT}
            height={height}
          />
        )}
      </ThemeProvider>
    </View>
  );
});
