import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { ChoiceChips } from '@/Components/Data/ChoiceChips';
import { useChooseInput } from '@/Components/Data/useChooseInput';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SIZES, SPACING } from '@/theme/dimensions';

function CommaQuestion({ example, options }) {
  const chooseRole = useChooseInput('commaRole');
  const question = `What does ${example} mean?`;
  useAnnouncement(question);

  return (
    <Card title={question} style={styles.question}>
      <AppText color="textSecondary">Choose how to read the commas to see the results.</AppText>
      {options.map(({ value, label, meaning }) => (
        <RaisedPressable
          key={value}
          tone="muted"
          aria-label={`${label}: the comma is a ${meaning}`}
          onPress={() => chooseRole(value)}
          faceStyle={styles.answer}
        >
          <AppText variant="button">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {meaning}
          </AppText>
        </RaisedPressable>
      ))}
    </Card>
  );
}

/** Says how commas were read and offers the other readings, or asks if the text leaves it open. */
export function CommaChoice({ comma: { role, text, example, options } }) {
  if (!role) return <CommaQuestion example={example} options={options} />;
  return (
    <View>
      <AppText variant="captionBold">{text}</AppText>
      <ChoiceChips name="commaRole" label={`Read ${example} as`} options={options} value={role} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
  answer: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    padding: SPACING.md,
  },
});
