import { Chip } from '@/Components/Controls/Chip';
import { useToolState } from '@/hooks/useToolContext';

const FULL_TURN_DEGREES = 360;

function selectIsOffered({ solution }) {
  const { xTickUnit, xMin, xMax } = solution?.result ?? {};
  return xTickUnit === 'degree' && !(xMin === -FULL_TURN_DEGREES && xMax === FULL_TURN_DEGREES);
}

/** Sets the x range to ±360°, because between −10° and 10° a sine looks like a straight line. */
export function FullTurnChip({ onPlot }) {
  const isOffered = useToolState(selectIsOffered);
  const setInput = useToolState((state) => state.setInput);
  if (!isOffered) return null;

  function plotFullTurn() {
    setInput('xMinText', `−${FULL_TURN_DEGREES}`);
    setInput('xMaxText', `${FULL_TURN_DEGREES}`);
    onPlot();
  }

  return <Chip icon="maximize-2" label="Show ±360°" tone="muted" onPress={plotFullTurn} />;
}
