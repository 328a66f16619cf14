import { launchChromium } from './launch-chromium';

let pendingBrowser: ReturnType<typeof launchChromium> | undefined;

export function getSharedBrowser() {
  return (pendingBrowser ??= launchChromium());
}

export async function closeSharedBrowser() {
  const browser = await pendingBrowser;
  pendingBrowser = undefined;
  await browser?.close();
}
