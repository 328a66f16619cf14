import '@expo/metro-runtime';
import { createApp } from '@travel-safety/app/src/create-app';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createBrowserServices } from './create-browser-services';
import { DesktopFrame } from './panel/desktop-frame';
import { preloadChunks } from './preload-chunks';
import { registerFonts } from './register-fonts';
import { startClockSync } from './stand-ins/clock';
import { startNotificationDelivery } from './stand-ins/notifications';

registerFonts();
preloadChunks();
startClockSync();
startNotificationDelivery();
const App = createApp(createBrowserServices());

function BrowserRoot(): ReactElement {
  return (
    <DesktopFrame>
      <App />
    </DesktopFrame>
  );
}

registerRootComponent(BrowserRoot);
