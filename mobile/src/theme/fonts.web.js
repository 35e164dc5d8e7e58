import interRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import interMedium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import interSemiBold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import interBold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { FontDisplay, useFonts } from 'expo-font';

// The Latin subsets are a fifth of the size of the phone's font files.
const FONT_FILES = {
  'Inter-Regular': { uri: interRegular, display: FontDisplay.SWAP },
  'Inter-Medium': { uri: interMedium, display: FontDisplay.SWAP },
  'Inter-SemiBold': { uri: interSemiBold, display: FontDisplay.SWAP },
  'Inter-Bold': { uri: interBold, display: FontDisplay.SWAP },
};

/** Loads the fonts. The website does not wait for them: the browser swaps them in. */
export function useAppFonts() {
  useFonts(FONT_FILES);
  return true;
}
