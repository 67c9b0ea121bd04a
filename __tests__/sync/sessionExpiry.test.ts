import { expect, it } from "@jest/globals";
import { MEMBER_ID } from "../../dev/fakeApi/FakeApi";
import { FakeUser } from "../../dev/fakeApi/FakeUser";
import { createMemberAccount } from "../../dev/fakeApi/fixtures";
import { createSession } from "../../sync/session";
import { getEntries, runTimers, saveEntry, startJournal, startMemberJournal } from "../support/journal";
import { createPhone } from "../support/phone";

const OTHER_USER_ID = "other-member";

async function expireSessionWithUnsentEntry() {
  const journal = await startMemberJournal();
  const { phone, fakeApi } = journal;
  fakeApi.users.set(OTHER_USER_ID, new FakeUser(createMemberAccount(OTHER_USER_ID)));
  const syncedId = await saveEntry(journal);

  fakeApi.setFault({ type: "refusal", status: 401, code: "unauthenticated" });
  const unsentId = await saveEntry(journal);
  fakeApi.setFault(null);

  return { phone, syncedId, unsentId };
}

async function signIn(phone, userId) {
  const session = createSession(phone);
  await session.restore();
  await session.signIn({ provider: "google", identityToken: userId });
  return startJournal(phone);
}

it("deletes the token on a 401", async () => {
  const { phone } = await expireSessionWithUnsentEntry();

  expect(phone.tokenStorage.token).toBeNull();
});

it("sends nothing more after a 401", async () => {
  const { phone } = await expireSessionWithUnsentEntry();
  const requestCount = phone.fakeApi.requestLog.length;

  await runTimers(600_000);

  expect(phone.fakeApi.requestLog).toHaveLength(requestCount);
});

it("uploads the unsent entry when the same user signs in again", async () => {
  const { phone, unsentId } = await expireSessionWithUnsentEntry();

  await signIn(phone, MEMBER_ID);

  expect(phone.fakeApi.member.audio.has(unsentId)).toBe(true);
});

it("neither shows nor uploads the unsent entry under another account", async () => {
  const { phone } = await expireSessionWithUnsentEntry();

  const otherJournal = await signIn(phone, OTHER_USER_ID);

  expect(getEntries(otherJournal)).toEqual([]);
  expect(phone.fakeApi.users.get(OTHER_USER_ID).entries.size).toBe(0);
});

it("removes the previous user's synced entries when another account signs in", async () => {
  const { phone, syncedId } = await expireSessionWithUnsentEntry();

  await signIn(phone, OTHER_USER_ID);

  expect([...phone.keyValueStorage.values.keys()].join()).not.toContain(syncedId);
});

it("still uploads the unsent entry after another account has used the phone", async () => {
  const { phone, unsentId } = await expireSessionWithUnsentEntry();
  const otherJournal = await signIn(phone, OTHER_USER_ID);
  await otherJournal.session.signOut();

  await signIn(phone, MEMBER_ID);

  expect(phone.fakeApi.member.audio.has(unsentId)).toBe(true);
});

it("ignores a token that the keychain kept from an earlier install", async () => {
  const phone = createPhone();
  phone.tokenStorage.token = MEMBER_ID;
  const session = createSession(phone);

  await session.restore();

  expect(session.activeJournalStore.getState()).toBeNull();
});
