import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { useColors } from '@/hooks/useColors';
import { SIZES, SPACING } from '@/theme/dimensions';

const RESULTS = [
  { label: 'Fail', result: new Error('Simulated share failure') },
  { label: 'Dismiss', result: 'dismissed' },
  { label: 'Send', result: 'shared' },
];

/** Shows the call that the fake share sheet recorded, and lets the developer choose its result. */
export function SharePreview({ shareSheet }) {
  const colors = useColors();
  const { openCall, settleCall } = useStore(shareSheet);
  if (!openCall) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.backdrop }]}>
      <Card title={openCall.title} style={styles.card}>
        <ScrollView>
          <AppText selectable>{openCall.body}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          {RESULTS.map(({ label, result }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => settleCall(result)}
              style={styles.action}
            >
              <AppText variant="button" color="accent">
                {label}
              </AppText>
            </Pressable>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'flex-end', padding: SPACING.lg },
  card: { width: '100%', maxWidth: SIZES.maxContentWidth, maxHeight: '80%' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { padding: SPACING.md },
});
