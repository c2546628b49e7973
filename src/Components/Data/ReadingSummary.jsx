import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Note } from '@/Components/Controls/Note';
import { ChoiceChips } from '@/Components/Data/ChoiceChips';
import { CommaChoice } from '@/Components/Data/CommaChoice';
import { SkippedList } from '@/Components/Data/SkippedList';
import { useToolState } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';

/** Says how the values were read, offers the other readings, and lists what was skipped. */
export function ReadingSummary() {
  const feedback = useToolState(({ outcome }) => outcome.feedback);
  const isTyping = useToolState((state) => !state.showsUnfinishedErrors);
  if (!feedback) return null;

  const { valueCount, errorCode, comma, columns, notes, endsUnfinished } = feedback;
  const skipped = endsUnfinished && isTyping ? feedback.skipped.slice(0, -1) : feedback.skipped;
  return (
    <>
      {valueCount > 0 && !errorCode && !comma && !columns && (
        <AppText variant="caption" color="textSecondary" style={styles.method}>
          Read as one list of numbers.
        </AppText>
      )}
      {comma && <CommaChoice comma={comma} />}
      {columns && (
        <ChoiceChips
          name="column"
          label="Column"
          options={columns.options}
          value={columns.selection}
        />
      )}
      {notes.length > 0 && <Note text={notes.join('\n')} />}
      {skipped.length > 0 && <SkippedList skipped={skipped} />}
    </>
  );
}

const styles = StyleSheet.create({
  method: { paddingHorizontal: SPACING.xs },
});
