import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Icon } from '@/Components/Controls/Icon';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { TONES } from '@/Components/Controls/tones';
import { PRESS_DEPTHS, SIZES, SPACING } from '@/theme/dimensions';

export function Button({ label, icon, tone = 'neutral', maxFontScale, ...pressableProps }) {
  const textColor = TONES[tone].text;
  return (
    <RaisedPressable
      aria-label={label}
      tone={tone}
      depth={PRESS_DEPTHS.button}
      faceStyle={styles.face}
      {...pressableProps}
    >
      {icon && <Icon name={icon} color={textColor} />}
      <AppText
        variant="button"
        color={textColor}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    // In Yoga, a growing face makes a centered button as tall as its parent.
    flexGrow: 0,
    minHeight: SIZES.controlHeight - PRESS_DEPTHS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
