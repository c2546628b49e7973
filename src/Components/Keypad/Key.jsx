import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Icon } from '@/Components/Controls/Icon';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { TONES } from '@/Components/Controls/tones';
import { Formula } from '@/Components/Formula/Formula';
import { RADII, SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

function KeyFace({ icon, latex, size = 'key', text, variant = 'chip', tone = 'muted' }) {
  if (icon) return <Icon name={icon} />;
  if (latex) return <Formula isDecorative latex={latex} size={size} maxFontScale={1} />;
  return (
    <AppText
      variant={variant}
      color={TONES[tone].text}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

/** `definition` is a key from keypadLayouts, which `onPress` receives. */
export const Key = memo(function Key({ definition, onPress }) {
  const repeatTimerRef = useRef(null);
  const stopRepeating = () => clearInterval(repeatTimerRef.current);
  useEffect(() => stopRepeating, []);

  function startRepeating() {
    onPress(definition);
    repeatTimerRef.current = setInterval(() => onPress(definition), REPEAT_INTERVAL_MS);
  }

  return (
    <RaisedPressable
      hasImmediateHaptic
      aria-label={definition.label}
      tone={definition.tone ?? 'muted'}
      radius={RADII.key}
      hitSlop={SPACING.xxs}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress(definition)}
      onLongPress={definition.repeats ? startRepeating : undefined}
      onPressOut={stopRepeating}
      style={styles.key}
      faceStyle={styles.face}
    >
      <KeyFace {...definition} />
    </RaisedPressable>
  );
});

const styles = StyleSheet.create({
  key: { flex: 1 },
  face: { alignItems: 'center', justifyContent: 'center' },
});
