import { StyleSheet, View } from 'react-native';

import { TOOL_CATALOG } from '@/catalog';
import { AppText } from '@/Components/Controls/AppText';
import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { Formula } from '@/Components/Formula/Formula';
import { useLoadInputs } from '@/hooks/useLoadInputs';
import { CARD_INSET, SPACING } from '@/theme/dimensions';
import { formatSpeech } from '@/typesetting/formatSpeech';

const CHIP_COUNT = 3;

/** The first examples of a tool. A press loads one, and then calls `onLoad`. */
export function ExampleChips({ toolId, onLoad }) {
  const loadInputs = useLoadInputs();

  function loadExample(example) {
    loadInputs(toolId, example.inputs);
    onLoad?.();
  }

  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary">
        Try one
      </AppText>
      <ChipRow>
        {TOOL_CATALOG[toolId].examples.slice(0, CHIP_COUNT).map((example) => (
          <Chip
            key={example.title}
            tone="muted"
            aria-label={`Try ${formatSpeech(example.latex)}`}
            onPress={() => loadExample(example)}
          >
            <Formula isDecorative latex={example.latex} size="chip" inset={2 * CARD_INSET} />
          </Chip>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
