import { AppText } from '@/Components/Controls/AppText';
import { Screen } from '@/Components/Controls/Screen';

export function HomeScreen() {
  return (
    <Screen>
      <AppText role="heading" variant="brand">
        Quadrant
      </AppText>
    </Screen>
  );
}
