import Feather from '@expo/vector-icons/Feather';

import { useColors } from '@/hooks/useColors';
import { ICON_SIZES } from '@/theme/dimensions';

/** A decorative Feather icon. `size` is a key of ICON_SIZES, and `color` a color token's name. */
export function Icon({ name, size = 'regular', color = 'textPrimary' }) {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}
