import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { deviceServices } from '@/services/deviceServices';

import { createFakeShareSheet } from './fakeShareSheet';
import { pickBrowserFile } from './pickBrowserFile';
import { SharePreview } from './SharePreview';

const shareSheet = createFakeShareSheet();

// A desktop browser lacks the share sheet and the file system. A phone uses its real ones.
const services =
  Platform.OS === 'web'
    ? {
        ...deviceServices,
        shareText: shareSheet.getState().shareText,
        pickTextFile: pickBrowserFile,
      }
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
