import {fonts} from '../../src/styles/tokens';

/** On the web, Metro resolves a font asset to its URL. */
export const FONT_FILES: Record<string, string> = {
  [fonts.serif]: require('../../assets/fonts/Fraunces-SemiBold.ttf'),
  [fonts.serifItalic]: require('../../assets/fonts/Fraunces-Italic.ttf'),
  [fonts.sans]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [fonts.sansItalic]: require('../../assets/fonts/Figtree-Italic.ttf'),
  [fonts.sansStrong]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
};
