import { Plot } from '@/Components/Plot/Plot';
import { useSettings } from '@/hooks/useAppContext';
import { createParabolaPlot } from '@/tools/graph/createParabolaPlot';

/** The parabola of a factored quadratic, with its roots and its vertex marked. */
export function ParabolaPlot({ solution }) {
  const { decimals } = useSettings();
  const plotProps = createParabolaPlot(solution.result, { decimals });
  return plotProps && <Plot {...plotProps} />;
}
