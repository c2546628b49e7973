import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { IconButton } from '@/Components/Controls/IconButton';
import { Formula } from '@/Components/Formula/Formula';
import { useCopyText } from '@/hooks/useCopyText';
import { CARD_INSET, SIZES, SPACING } from '@/theme/dimensions';

const FORMULA_INSET = CARD_INSET + SIZES.touchTarget + SPACING.sm;

export function ReportCard({ report }) {
  const copyText = useCopyText();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.measurement}>
          <AppText role="heading" variant="overline" color="accent">
            {report.label}
          </AppText>
          <Formula
            latex={report.expr}
            suffix={report.unit}
            size="resultMinimum"
            minSize="chip"
            inset={FORMULA_INSET}
          />
        </View>
        <IconButton
          icon="copy"
          label="Copy the report line"
          onPress={() => copyText(report.copyText)}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {report.caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  measurement: { flex: 1, gap: SPACING.xs },
});
