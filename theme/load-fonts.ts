import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { loadAsync } from 'expo-font';
import { FONTS } from './typography';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.scripture]: Literata_400Regular,
    [FONTS.scriptureItalic]: Literata_400Regular_Italic,
    [FONTS.regular]: Inter_400Regular,
    [FONTS.semibold]: Inter_600SemiBold,
    ...Ionicons.font,
  });
}
