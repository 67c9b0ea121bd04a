import { test as baseTest } from "@playwright/test";

/** Removes the routes after each test, because a handler that is still running throws when its page closes. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await runTest(page);
    await page.unrouteAll({ behavior: "ignoreErrors" });
  },
});
