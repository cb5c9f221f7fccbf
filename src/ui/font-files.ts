import regular from '../../assets/fonts/JetBrainsMono_400Regular.ttf';
import medium from '../../assets/fonts/JetBrainsMono_500Medium.ttf';
import bold from '../../assets/fonts/JetBrainsMono_700Bold.ttf';
import { fonts } from './tokens';

export const regularFontFile = { [fonts.regular]: regular };

/** Without ligatures, which React Native cannot switch off: `!=` and `->` must look as they were typed. */
export const fontFiles = { ...regularFontFile, [fonts.medium]: medium, [fonts.bold]: bold };
