import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { AppText } from '@/Components/Controls/AppText';
import { Chip } from '@/Components/Controls/Chip';
import { Icon } from '@/Components/Controls/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { RADII, SIZES, SPACING } from '@/theme/dimensions';

const APPEARANCES = {
  success: { icon: 'check-circle', background: 'textPrimary' },
  info: { icon: 'info', background: 'textPrimary' },
  error: { icon: 'alert-circle', background: 'errorText' },
};

const ACTION_BAR_CLEARANCE = SIZES.controlHeight + 3 * SPACING.md;

function ToastBody({ type, message, action, isVisible }) {
  const colors = useColors();
  const maxWidth = useContentWidth();
  const { icon, background } = APPEARANCES[type];
  useAnnouncement(isVisible ? message : null);

  function handleActionPress() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.toast, { maxWidth, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color="screenBackground" />
      <AppText variant="captionBold" color="screenBackground" style={styles.message}>
        {message}
      </AppText>
      {action && <Chip label={action.label} disabled={!isVisible} onPress={handleActionPress} />}
    </View>
  );
}

function renderToast({ type, text1, props, isVisible }) {
  return text1 ? (
    <ToastBody type={type} message={text1} action={props.action} isVisible={isVisible} />
  ) : null;
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

/** Draws the toasts of `showToast` just above a tool's Share and Save buttons. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + ACTION_BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: SIZES.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
});
