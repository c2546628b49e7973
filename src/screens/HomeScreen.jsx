import { StyleSheet, View } from 'react-native';

import { MODULE_CATALOG } from '@/catalog';
import { AppText } from '@/Components/Controls/AppText';
import { IconButton } from '@/Components/Controls/IconButton';
import { Screen } from '@/Components/Controls/Screen';
import { ScreenScrollView } from '@/Components/Controls/ScreenScrollView';
import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { Logo } from '@/Components/Home/Logo';
import { ModuleCard } from '@/Components/Home/ModuleCard';
import { SavedCard } from '@/Components/Home/SavedCard';
import { SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

export function HomeScreen({ navigation }) {
  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.header}>
          <Logo />
          <AppText
            variant="brand"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.name}
          >
            Quadrant
          </AppText>
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {'What are you\n'}
          <AppText variant="display" color="accent" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            working on?
          </AppText>
        </AppText>
        <View style={styles.grid}>
          {MODULE_CATALOG.map((module) => (
            <ThemeProvider key={module.id} moduleId={module.id}>
              <ModuleCard
                module={module}
                onPress={() => navigation.navigate('Module', { moduleId: module.id })}
              />
            </ThemeProvider>
          ))}
        </View>
        <SavedCard onPress={() => navigation.navigate('Saved')} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.xs },
});
