import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/Components/Controls/AppText';
import { Button } from '@/Components/Controls/Button';
import { Card } from '@/Components/Controls/Card';
import { useColors } from '@/hooks/useColors';
import { RADII, SIZES, SPACING } from '@/theme/dimensions';

/**
 * A modal question, shown while it is mounted. `actions` are the props of its buttons. Pressing
 * one calls `onClose` first, and Cancel is always added.
 */
export function Dialog({ title, message, actions, onClose, onShow, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          <Card
            title={title}
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={styles.card}
          >
            {message && <AppText color="textSecondary">{message}</AppText>}
            {children}
            <View style={styles.actions}>
              {actions.map(({ onPress, ...buttonProps }) => (
                <Button
                  key={buttonProps.label}
                  onPress={() => {
                    onClose();
                    onPress();
                  }}
                  {...buttonProps}
                />
              ))}
              <Button label="Cancel" tone="muted" onPress={onClose} />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: SIZES.maxDialogWidth, borderRadius: RADII.moduleCard },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
