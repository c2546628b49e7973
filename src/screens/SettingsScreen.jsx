import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Screen } from '@/Components/Controls/Screen';
import { ScreenHeader } from '@/Components/Controls/ScreenHeader';
import { ScreenScrollView } from '@/Components/Controls/ScreenScrollView';
import { SegmentedControl } from '@/Components/Controls/SegmentedControl';
import { Formula } from '@/Components/Formula/Formula';
import { Logo } from '@/Components/Home/Logo';
import { SettingCard } from '@/Components/Settings/SettingCard';
import { Toggle } from '@/Components/Settings/Toggle';
import { useSettings, useStores } from '@/hooks/useAppContext';
import { showWriteError } from '@/services/storage/showWriteError';
import { SPACING } from '@/theme/dimensions';
import { DECIMAL_COUNTS } from '@/tools/shared/defaultSettings';
import { formatDecimal } from '@/typesetting/latex/formatValue';

import appConfig from '../../app.json';

const DECIMAL_OPTIONS = DECIMAL_COUNTS.map((count) => ({ value: count, label: String(count) }));
const ANGLE_OPTIONS = [
  { value: 'rad', label: 'Radians', preview: '\\sin(\\pi/2) = 1' },
  { value: 'deg', label: 'Degrees', preview: '\\sin 90\\degree = 1' },
];

export function SettingsScreen() {
  const { decimals, angleUnit, haptics } = useSettings();
  const { updateSettings } = useStores().settingsStore.getState();
  const createSetter = (name) => (value) => updateSettings({ [name]: value }).catch(showWriteError);
  const anglePreview = ANGLE_OPTIONS.find(({ value }) => value === angleUnit).preview;

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <SettingCard
          title="Decimal places"
          description="For rounded results"
          accessory={
            <Formula size="tile" latex={`\\pi \\approx ${formatDecimal(Math.PI, decimals)}`} />
          }
        >
          <SegmentedControl
            label="Decimal places"
            options={DECIMAL_OPTIONS}
            value={decimals}
            onChange={createSetter('decimals')}
          />
        </SettingCard>
        <SettingCard
          title="Angle unit"
          description="For graphs and vectors"
          accessory={<Formula size="tile" latex={anglePreview} />}
        >
          <SegmentedControl
            label="Angle unit"
            options={ANGLE_OPTIONS}
            value={angleUnit}
            onChange={createSetter('angleUnit')}
          />
        </SettingCard>
        <SettingCard
          title="Haptics"
          description="A light tap when you press a key"
          accessory={<Toggle label="Haptics" value={haptics} onChange={createSetter('haptics')} />}
        />
        <View style={styles.about}>
          <Logo />
          <AppText variant="cardTitle">Quadrant {appConfig.expo.version}</AppText>
          <AppText variant="caption" color="textSecondary" style={styles.tagline}>
            Works offline. No account, no ads.
          </AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  tagline: { textAlign: 'center' },
});
