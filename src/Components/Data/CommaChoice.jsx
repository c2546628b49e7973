import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { ChoiceChips } from '@/Components/Data/ChoiceChips';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFieldError } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';

function CommaQuestion({ children }) {
  const question = useFieldError('valuesText');
  useAnnouncement(question);
  return (
    <Card title="What do the commas mean?" style={styles.question}>
      <AppText color="textSecondary">{question}</AppText>
      {children}
    </Card>
  );
}

/** Says how commas were read and offers the other readings, or asks if the text leaves it open. */
export function CommaChoice({ comma: { role, text, example, options } }) {
  const chips = (
    <ChoiceChips name="commaRole" label={`Read ${example} as`} options={options} value={role} />
  );
  if (!role) return <CommaQuestion>{chips}</CommaQuestion>;

  return (
    <View>
      <AppText variant="captionBold">{text}</AppText>
      {chips}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
});
