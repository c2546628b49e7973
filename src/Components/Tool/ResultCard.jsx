import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { Note } from '@/Components/Controls/Note';
import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { FieldMessage } from '@/Components/Fields/FieldMessage';
import { Formula } from '@/Components/Formula/Formula';
import { ExampleChips } from '@/Components/Tool/ExampleChips';
import { ResultTiles } from '@/Components/Tool/ResultTiles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useCopyText } from '@/hooks/useCopyText';
import { useSolution, useToolContext } from '@/hooks/useToolContext';
import { showToast } from '@/services/toasts';
import { RADII, SIZES, SPACING } from '@/theme/dimensions';
import { FORM_ERROR_KEY } from '@/tools/shared/FieldReader';
import { formatSpeech } from '@/typesetting/formatSpeech';

function AnswerCard({ solution, isStale }) {
  const colors = useColors();
  const copyText = useCopyText();
  const { answerRef } = useToolContext();
  const { heading, message, lines = [], unit, tiles = [], notes = [], toast } = solution.answer;
  const speech = [message, ...lines.map(formatSpeech), unit].filter(Boolean).join(', ');
  useAnnouncement(isStale ? null : `${heading}: ${speech}`);

  useEffect(() => {
    if (toast) showToast('info', toast);
  }, [toast]);

  return (
    <View style={[styles.card, { backgroundColor: colors.accentBackground }]}>
      <View ref={answerRef} collapsable={false}>
        <AppText role="heading" variant="overline" color="accent">
          {isStale ? 'Last result' : heading}
        </AppText>
        <FlatPressable
          aria-label={speech}
          accessibilityHint="Copies the answer"
          onPress={() => copyText(solution.answer.copyText ?? solution.summary)}
          style={styles.answer}
        >
          {Boolean(message) && <AppText variant="title">{message}</AppText>}
          {lines.map((line, index) => (
            <Formula
              key={index}
              isDecorative
              latex={line}
              suffix={unit}
              size={lines.length === 1 && !message ? 'result' : 'resultList'}
              minSize="resultMinimum"
              inset={2 * SPACING.lg}
            />
          ))}
        </FlatPressable>
      </View>
      {tiles.length > 0 && <ResultTiles tiles={tiles} />}
      {notes.map((note) => (
        <Note key={note} text={note} background="cardBackground" />
      ))}
    </View>
  );
}

/** The answer or, until there is one, the `prompt` that says what to enter. */
export function ResultCard({ prompt }) {
  const { toolId } = useToolContext();
  const { solution, isStale } = useSolution();

  return (
    <>
      <FieldMessage name={FORM_ERROR_KEY} />
      {solution ? (
        <ThemeProvider isStale={isStale}>
          <AnswerCard solution={solution} isStale={isStale} />
        </ThemeProvider>
      ) : (
        <Card>
          <AppText color="textSecondary">{prompt}</AppText>
          <ExampleChips toolId={toolId} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
  answer: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
});
