import { StyleSheet, View } from 'react-native';

import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { Formula } from '@/Components/Formula/Formula';
import { FullTurnChip } from '@/Components/Graph/FullTurnChip';
import { useColors } from '@/hooks/useColors';
import { useToolState } from '@/hooks/useToolContext';
import { RADII } from '@/theme/dimensions';
import { FUNCTION_COLORS, FUNCTION_TYPES } from '@/tools/graph/functionTypes';
import { formatSpeech } from '@/typesetting/formatSpeech';

const SWATCH_SIZE = 10;
/** The width of a chip's border, padding and swatch. */
const CHIP_INSET = 48;

function FunctionChip({ index, isSelected, onPress }) {
  const colors = useColors();
  const color = useToolState((state) => state.inputs.functions[index]?.color);
  const type = useToolState((state) => state.inputs.functions[index]?.type);
  const formula = useToolState((state) => state.outcome.feedback?.formulas[color]);
  const latex = formula ?? FUNCTION_TYPES[type].generalForm;

  return (
    <Chip
      isSelected={isSelected}
      tone={isSelected ? 'tinted' : 'neutral'}
      aria-label={`Function ${index + 1}, ${color}: ${formatSpeech(latex)}`}
      onPress={onPress}
    >
      <View style={[styles.swatch, { backgroundColor: colors.series[color] }]} />
      <Formula isDecorative latex={latex} size="chip" inset={CHIP_INSET} />
    </Chip>
  );
}

/** The plot's legend, which also selects the function to edit. */
export function FunctionChips({ selectedIndex, actions }) {
  const functionCount = useToolState((state) => state.inputs.functions.length);

  return (
    <ChipRow>
      {Array.from({ length: functionCount }, (_, index) => (
        <FunctionChip
          key={index}
          index={index}
          isSelected={index === selectedIndex}
          onPress={() => actions.selectFunction(index)}
        />
      ))}
      {functionCount < FUNCTION_COLORS.length && (
        <Chip icon="plus" label="Add" aria-label="Add function" onPress={actions.addFunction} />
      )}
      <FullTurnChip onPlot={actions.plotFunctions} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADII.pill },
});
