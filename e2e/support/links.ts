import type { Page } from '@playwright/test';

import { API_URL } from './api';

/** Starts the app from a link. In the preview, expo-linking reads the page's own address. */
export async function launchWithLink(page: Page, query: string) {
  await page.goto(`/?api=${API_URL}&${query}`);
}

/** Opens a link in the running app. In the preview, expo-linking reacts to a window message. */
export async function openLink(page: Page, query: string) {
  await page.waitForFunction('globalThis.navigationRef?.isReady()');
  await page.evaluate((search) => {
    history.replaceState(null, '', search);
    postMessage('url', location.origin);
  }, `?api=${API_URL}&${query}`);
}
