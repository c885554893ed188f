/** Keeps the page's notifications at hand, since no test can click the real. */
export const recordNotifications = (page) =>
  page.addInitScript(() => {
    globalThis.shown = [];
    globalThis.Notification = class extends globalThis.Notification {
      static permission = 'granted';
      constructor(title, options) {
        super(title, options);
        globalThis.shown.push(this);
      }
    };
  });

export const shownTitles = (page) => () =>
  page.evaluate(() => globalThis.shown.map(({ title }) => title));
