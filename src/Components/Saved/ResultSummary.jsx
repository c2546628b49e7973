import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { FONT_FAMILIES } from '@/theme/typography';

function italicizeVariables(summary) {
  return summary.split(/([a-zλθπ'’]+)/i).map((part, index) =>
    /^[a-zλθπ]$/i.test(part) ? (
      <Text key={index} style={styles.variable}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** A calculation's plain-text summary on one line. The letters of a data set's unit stay upright. */
export function ResultSummary({ calculation: { tool, resultSummary }, ...textProps }) {
  return (
    <AppText variant="summary" numberOfLines={1} {...textProps}>
      {tool === 'data' ? resultSummary : italicizeVariables(resultSummary)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  variable: { fontFamily: FONT_FAMILIES.mathItalic },
});
