import { Pressable, StyleSheet } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { OPACITIES } from '@/theme/dimensions';

/** The pressable for chips, tabs and other controls without a bottom border: it dims on press. */
export function FlatPressable({ onPress, disabled = false, style, ...pressableProps }) {
  const haptics = useHaptics();

  function handlePress(event) {
    haptics.playImpact();
    onPress(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
