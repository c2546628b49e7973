import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { STIXTwoText_500Medium } from '@expo-google-fonts/stix-two-text/500Medium';
import { STIXTwoText_500Medium_Italic } from '@expo-google-fonts/stix-two-text/500Medium_Italic';
import Feather from '@expo/vector-icons/Feather';

export const FONT_ASSETS = {
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  STIXTwoText_500Medium,
  STIXTwoText_500Medium_Italic,
  ...Feather.font,
};
