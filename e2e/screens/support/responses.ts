import { merge, noop, orderBy } from "lodash";

export const CHANGE_FEED_URL = /\/entries\?/;
export const SYNTHESES_URL = /\/syntheses/;

function transformResponse(page, url, transformBody) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
}

export function overrideAccount(page, overrides) {
  return transformResponse(page, "**/me", (account) => merge(account, overrides));
}

/** Merges each element of `overrides` into the entry at the same index, newest first. */
export function overrideEntries(page, overrides) {
  return transformResponse(page, CHANGE_FEED_URL, (changes) => ({
    ...changes,
    entries: orderBy(changes.entries, "recordedAt", "desc").map((entry, index) => merge(entry, overrides[index])),
  }));
}

export function refuseRequests(page, url, status, code) {
  return page.route(url, (route) => route.fulfill({ status, json: { code } }));
}

/** Leaves the requests to `url` pending. */
export function suspendRequests(page, url) {
  return page.route(url, noop);
}
