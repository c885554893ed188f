import { expect } from '@playwright/test';

/** Until both the app's files and its first sync are stored. */
export async function readyForOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect
    .poll(() => page.evaluate(hasCache), { intervals: [50], timeout: 60_000 })
    .toBe(true);
}

const hasCache = () =>
  new Promise((resolve) => {
    indexedDB.open('fault-tracker').onsuccess = ({ target }) => {
      const values = target.result.transaction('values').objectStore('values');
      values.get('cache/manifest').onsuccess = (read) =>
        resolve(/"isComplete":true/.test(read.target.result));
    };
  });
