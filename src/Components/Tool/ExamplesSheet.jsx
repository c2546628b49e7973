import { StyleSheet } from 'react-native';

import { TOOL_CATALOG } from '@/catalog';
import { AppText } from '@/Components/Controls/AppText';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { Formula } from '@/Components/Formula/Formula';
import { Sheet } from '@/Components/Overlays/Sheet';
import { useLoadInputs } from '@/hooks/useLoadInputs';
import { useToolContext } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';
import { formatSpeech } from '@/typesetting/formatSpeech';

export function ExamplesSheet({ onClose }) {
  const { toolId } = useToolContext();
  const loadInputs = useLoadInputs();

  function loadExample(example) {
    loadInputs(toolId, example.inputs);
    onClose();
  }

  return (
    <Sheet title="Examples" onClose={onClose}>
      {TOOL_CATALOG[toolId].examples.map((example) => (
        <RaisedPressable
          key={example.title}
          tone="muted"
          aria-label={`${example.title}: ${formatSpeech(example.latex)}`}
          onPress={() => loadExample(example)}
          faceStyle={styles.example}
        >
          <AppText variant="overline" color="accent">
            {example.title}
          </AppText>
          <Formula isDecorative latex={example.latex} />
        </RaisedPressable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  example: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
