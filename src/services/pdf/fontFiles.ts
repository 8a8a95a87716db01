import { SCRIPT_FILES } from '@/services/fonts/scriptFiles';
import type { FallbackFont } from './protocol';

export const FONT_FILES: Record<FallbackFont, number> = {
    Helvetica: require('@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf'),
    'Helvetica-Bold': require('@expo-google-fonts/arimo/700Bold/Arimo_700Bold.ttf'),
    'Helvetica-Oblique': require('@expo-google-fonts/arimo/400Regular_Italic/Arimo_400Regular_Italic.ttf'),
    'Helvetica-BoldOblique': require('@expo-google-fonts/arimo/700Bold_Italic/Arimo_700Bold_Italic.ttf'),
    'Times-Roman': require('@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf'),
    'Times-Bold': require('@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf'),
    'Times-Italic': require('@expo-google-fonts/tinos/400Regular_Italic/Tinos_400Regular_Italic.ttf'),
    'Times-BoldItalic': require('@expo-google-fonts/tinos/700Bold_Italic/Tinos_700Bold_Italic.ttf'),
    Courier: require('@expo-google-fonts/cousine/400Regular/Cousine_400Regular.ttf'),
    ...SCRIPT_FILES,
};
