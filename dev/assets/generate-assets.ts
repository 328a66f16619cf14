import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import {
  buildSvg,
  drawFavicon,
  drawShield,
  drawSilhouette,
  drawSplashMark,
  drawTerrain,
} from './icon-artwork';
import { renderMarkerImages } from './marker-images';
import { synthesizeRingtone } from './ringtone';

const ICON_VIEW_WIDTH = 1024;
// Android launchers show the middle two thirds of an adaptive icon.
const ADAPTIVE_VIEW_WIDTH = ICON_VIEW_WIDTH * 1.5;

function resolvePath(repositoryPath: string): string {
  return fileURLToPath(new URL(`../../${repositoryPath}`, import.meta.url));
}

function renderArtwork(artwork: string, viewWidth: number): Sharp {
  return sharp(Buffer.from(buildSvg(artwork, viewWidth)));
}

const imageByPath = {
  // The App Store rejects an icon that has an alpha channel.
  'app/assets/icon.png': renderArtwork(drawTerrain() + drawShield(), ICON_VIEW_WIDTH).removeAlpha(),
  'app/assets/adaptive-background.png': renderArtwork(drawTerrain(), ADAPTIVE_VIEW_WIDTH).removeAlpha(),
  'app/assets/adaptive-foreground.png': renderArtwork(drawShield(), ADAPTIVE_VIEW_WIDTH),
  'app/assets/adaptive-monochrome.png': renderArtwork(drawSilhouette(), ADAPTIVE_VIEW_WIDTH),
  'app/assets/notification-icon.png': renderArtwork(drawSilhouette(), 680).resize(96),
  'app/assets/splash.png': renderArtwork(drawSplashMark(), 1240),
  'dev/browser/favicon.png': renderArtwork(drawFavicon(), 800).resize(96),
  ...renderMarkerImages(),
};

for (const [path, image] of Object.entries(imageByPath)) {
  await image.png({ compressionLevel: 9 }).toFile(resolvePath(path));
}
await writeFile(resolvePath('app/assets/ringtone.wav'), synthesizeRingtone());
