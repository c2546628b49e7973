import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import { haptics } from '@/services/haptics';
import { pickTextFile } from '@/services/pickTextFile';
import { shareText } from '@/services/shareText';

/** Everything the app needs from the device. An entry point passes this object to App. */
export const deviceServices = {
  storage: AsyncStorage,
  shareText,
  pickTextFile,
  haptics,
  clipboard: { getText: Clipboard.getStringAsync, setText: Clipboard.setStringAsync },
  createId: randomUUID,
  getCurrentDate: () => new Date(),
};
