import { StyleSheet } from 'react-native';

import { Icon } from '@/Components/Controls/Icon';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { RADII, SIZES } from '@/theme/dimensions';

/** A square button. `label` is its accessible name. */
export function IconButton({ icon, label, style, ...pressableProps }) {
  return (
    <RaisedPressable
      aria-label={label}
      radius={RADII.key}
      style={[styles.button, style]}
      faceStyle={styles.face}
      {...pressableProps}
    >
      <Icon name={icon} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  face: { alignItems: 'center', justifyContent: 'center' },
});
