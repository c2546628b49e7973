import Toast from 'react-native-toast-message';

const VISIBLE_MS = 2500;
const LONG_VISIBLE_MS = 6000;

/** `type` is 'success', 'info' or 'error'. `action` is an optional `{ label, onPress }`. */
export function showToast(type, message, action) {
  const visibilityTime = type === 'success' ? VISIBLE_MS : LONG_VISIBLE_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
}
