import { GoogleSans_400Regular } from '@expo-google-fonts/google-sans/400Regular';
import { GoogleSans_600SemiBold } from '@expo-google-fonts/google-sans/600SemiBold';
import { typography } from '@travel-safety/app/src/ui/theme';
import { Asset } from 'expo-asset';

/** The phone builds embed these files through expo-font's config plugin. */
export function registerFonts(): void {
  for (const [weight, fontModule] of Object.entries({
    400: GoogleSans_400Regular,
    600: GoogleSans_600SemiBold,
  })) {
    const source = `url("${Asset.fromModule(fontModule).uri}")`;
    document.fonts.add(new FontFace(typography.body.fontFamily, source, { weight, display: 'swap' }));
  }
}
