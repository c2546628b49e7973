import { StyleSheet, View } from 'react-native';

import { Icon } from '@/Components/Controls/Icon';
import { Formula } from '@/Components/Formula/Formula';
import { useColors } from '@/hooks/useColors';
import { RADII, SIZES } from '@/theme/dimensions';

/** A tinted square with a Feather `icon` or a short `latex` symbol. */
export function IconBadge({ icon, latex, color = 'accent', background = 'accentBackground' }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <Formula isDecorative latex={latex} size="badge" color={color} maxFontScale={1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZES.iconBadge,
    height: SIZES.iconBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.key,
  },
});
