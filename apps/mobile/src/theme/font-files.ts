// One import per weight keeps the other weights out of the app.
import { Cabin_500Medium } from '@expo-google-fonts/cabin/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';

export const FONT_FILES = {
  Cabin_500Medium,
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Inter_700Bold,
  Quicksand_700Bold,
};
