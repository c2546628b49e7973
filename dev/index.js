import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { deviceServices } from '@/services/deviceServices';

import { createFakeShareSheet } from './fakeShareSheet';
import { SharePreview } from './SharePreview';

const shareSheet = createFakeShareSheet();

// Most desktop browsers have no share sheet. A phone uses its real one.
const services =
  Platform.OS === 'web'
    ? { ...deviceServices, shareText: shareSheet.getState().shareText }
    : deviceServices;

function DevApp() {
  return (
    <ThemeProvider>
      <App services={services} />
      <SharePreview shareSheet={shareSheet} />
    </ThemeProvider>
  );
}

registerRootComponent(DevApp);
