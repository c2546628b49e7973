import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';

import { AppText } from '@/Components/Controls/AppText';
import { Chip } from '@/Components/Controls/Chip';
import { Icon } from '@/Components/Controls/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStores } from '@/hooks/useAppContext';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/theme/dimensions';

const APPEARANCES = {
  success: { icon: 'check-circle', background: 'textPrimary' },
  info: { icon: 'info', background: 'textPrimary' },
  error: { icon: 'alert-circle', background: 'errorText' },
};

const SLIDE_ANIMATION = { type: 'timing', duration: DURATIONS_MS.short };
const NO_ANIMATION = { type: 'timing', duration: 0 };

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
      {action && (
        <Chip
          label={action.label}
          disabled={!isVisible}
          // The toast's swipe would otherwise take over any press that moves by 2 pt.
          cancelable={false}
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

function renderToast({ type, text1, props, isVisible }) {
  return text1 ? (
    <ToastBody type={type} message={text1} action={props.action} isVisible={isVisible} />
  ) : null;
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

/** Draws the toasts of `showToast` at the bottom, above a tool's keypad or buttons. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const footerTop = useStore(useStores().layoutStore, (state) => state.footerTop);
  const hasFooter = footerTop !== null;

  return (
    <View style={[styles.area, hasFooter ? { height: footerTop } : { bottom: insets.bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={SPACING.md}
        // A footer has already moved above the keyboard.
        avoidKeyboard={!hasFooter}
        animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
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
