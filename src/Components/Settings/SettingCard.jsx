import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { SPACING } from '@/theme/dimensions';

/** One setting. `accessory` sits beside its title, and `children` under it. */
export function SettingCard({ title, description, accessory, children }) {
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  labels: { flexGrow: 1, flexBasis: '48%' },
});
