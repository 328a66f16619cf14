import '@expo/metro-runtime';
import { createApp } from '@travel-safety/app/src/create-app';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { createBrowserServices } from './create-browser-services';
import { startFontScaling } from './font-scale';
import { DesktopFrame } from './panel/desktop-frame';
import { preloadChunks } from './preload-chunks';
import { registerFonts } from './register-fonts';
import { startClockSync } from './stand-ins/clock';
import { startNotificationDelivery } from './stand-ins/notifications';

registerFonts();
preloadChunks();
startFontScaling();
startClockSync();
startNotificationDelivery();
// Lets a test open a route without reloading the page. A getter, so the router is not evaluated before SOS.
Object.defineProperty(window, 'router', { get: () => router });
const App = createApp(createBrowserServices());

function BrowserRoot(): ReactElement {
  return (
    <DesktopFrame>
      <App />
    </DesktopFrame>
  );
}

registerRootComponent(BrowserRoot);
