import { StyleSheet } from 'react-native';

import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { Icon } from '@/Components/Controls/Icon';
import { SIZES } from '@/theme/dimensions';

/** An icon with no border, for a minor action inside a card. `label` is its accessible name. */
export function PlainIconButton({ icon, label, onPress }) {
  return (
    <FlatPressable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="textSecondary" />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
