import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { ErrorMessage } from '@/Components/Controls/ErrorMessage';
import { Icon } from '@/Components/Controls/Icon';
import { Field } from '@/Components/Fields/Field';
import { FieldReading } from '@/Components/Fields/FieldReading';
import { Formula } from '@/Components/Formula/Formula';
import { DetailsCard } from '@/Components/Tool/DetailsCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useToolState } from '@/hooks/useToolContext';
import { CARD_INSET, ICON_SIZES, RADII, SPACING } from '@/theme/dimensions';

const VERDICT_INSET = CARD_INSET + 2 * SPACING.md + ICON_SIZES.regular + SPACING.sm;
const VERDICT_STYLES = {
  correct: { icon: 'check-circle', color: 'successText', background: 'successBackground' },
  partial: { icon: 'alert-triangle', color: 'accent', background: 'accentBackground' },
  incorrect: { icon: 'x-circle', color: 'errorText', background: 'errorBackground' },
  unknown: { icon: 'help-circle', color: 'textSecondary', background: 'mutedBackground' },
};

/** Like a field's error, the message for half-typed text waits. */
function selectAnswerCheck({ outcome: { answerCheck }, showsUnfinishedErrors }) {
  return answerCheck?.isUnfinished && !showsUnfinishedErrors ? null : answerCheck;
}

function Verdict({ verdict, message, expr }) {
  const colors = useColors();
  const { icon, color, background } = VERDICT_STYLES[verdict];
  useAnnouncement(message);

  return (
    <View style={[styles.verdict, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.verdictContent}>
        <AppText>{message}</AppText>
        {Boolean(expr) && <Formula latex={expr} inset={VERDICT_INSET} />}
      </View>
    </View>
  );
}

function AnswerCheck({ prompt, variable }) {
  const check = useToolState(selectAnswerCheck);
  const isUnreadable = check?.verdict === 'unreadable';

  // The verdict is above the field, where the keypad cannot cover it.
  return (
    <>
      {check && !isUnreadable ? (
        <Verdict verdict={check.verdict} message={check.message} expr={check.expr} />
      ) : (
        <AppText color="textSecondary">{prompt}</AppText>
      )}
      <View style={styles.field}>
        <Field
          name="studentAnswer"
          label="Your answer"
          placeholder="Your answer"
          keypad="expression"
          variable={variable}
          isInvalid={isUnreadable}
        />
        {isUnreadable && <ErrorMessage message={check.message} />}
        {Boolean(check?.reading) && <FieldReading latex={check.reading} inset={CARD_INSET} />}
      </View>
    </>
  );
}

/**
 * The collapsed "Check my answer" section, for a tool with a `studentAnswer` input, and with
 * `answerCheck` and `variableName` in its outcome.
 */
export function AnswerCheckCard({ solution, prompt }) {
  return (
    <DetailsCard solution={solution} title="Check my answer">
      <AnswerCheck prompt={prompt} variable={solution.variableName} />
    </DetailsCard>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.key },
  verdictContent: { flex: 1, gap: SPACING.xs },
  field: { gap: SPACING.sm },
});
