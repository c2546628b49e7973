import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { useChooseInput } from '@/Components/Data/useChooseInput';
import { useSolution } from '@/hooks/useToolContext';
import { MAX_BIN_COUNT, MIN_BIN_COUNT } from '@/math/statistics/histogram';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';
import { AUTO_BIN_COUNT } from '@/tools/data/parseDataInputs';

/** Reads the current solution, not the chart's deferred one, so that quick presses all count. */
export function BinStepper() {
  const { solution, isStale } = useSolution();
  const chooseBinCount = useChooseInput('binCount');
  const binCount = solution?.histogram.bars.length ?? 1;
  if (binCount === 1) return null;

  const { isAuto } = solution.histogram;
  const label = isAuto ? `Auto · ${binCount} bins` : `${binCount} bins`;
  return (
    <ChipRow>
      <Chip
        icon="minus"
        aria-label="Fewer bins"
        disabled={isStale || binCount <= MIN_BIN_COUNT}
        onPress={() => chooseBinCount(String(binCount - 1))}
      />
      <Chip
        icon={isAuto ? undefined : 'refresh-ccw'}
        label={label}
        aria-label={isAuto ? label : `${label}. Reset to auto`}
        maxFontScale={MAX_CHROME_FONT_SCALE}
        tone={isAuto ? 'selected' : 'tinted'}
        onPress={() => chooseBinCount(AUTO_BIN_COUNT)}
      />
      <Chip
        icon="plus"
        aria-label="More bins"
        disabled={isStale || binCount >= MAX_BIN_COUNT}
        onPress={() => chooseBinCount(String(binCount + 1))}
      />
    </ChipRow>
  );
}
