import { expect, it } from "vitest";
import { DEFAULT_NOW } from "../support/clock.ts";
import { createUser, fetchAccount } from "../support/factories.ts";
import { startTestServer } from "../support/server.ts";

const server = await startTestServer();

it("returns an empty account for a new user", async () => {
  const user = await createUser(server);

  const account = await fetchAccount(user);

  expect(account).toEqual({
    user: {
      id: user.id,
      email: user.email,
      displayName: null,
      primarySport: null,
      secondarySports: [],
      level: null,
      reminderTime: null,
      timezone: "UTC",
      onboardingCompleted: false,
      createdAt: DEFAULT_NOW,
    },
    application: null,
    membership: null,
    progress: { activeDayCount: 0, spaceUnlocked: false, foundingDayCount: 0 },
  });
});

it("stores every profile field", async () => {
  const user = await createUser(server);
  const update = {
    displayName: "Zoë 🎾",
    primarySport: "tennis",
    secondarySports: ["padel", "running"],
    level: "semi-pro",
    reminderTime: "19:30",
    timezone: "Australia/Sydney",
    onboardingCompleted: true,
  };

  const response = await user.client.patch("/me").send(update);

  expect(response.body.user).toMatchObject(update);
});

it("changes only the fields that are sent", async () => {
  const { client } = await createUser(server);
  await client
    .patch("/me")
    .send({ secondarySports: ["judo"], reminderTime: "07:00" })
    .expect(200);

  const response = await client.patch("/me").send({ reminderTime: null });

  expect(response.body.user).toMatchObject({ secondarySports: ["judo"], reminderTime: null });
});

it("ignores fields that a user may not set", async () => {
  const user = await createUser(server);

  const response = await user.client.patch("/me").send({ email: "other@example.com" });

  expect(response.body.user.email).toBe(user.email);
});

it("collapses the whitespace in a display name", async () => {
  const { client } = await createUser(server);

  const response = await client.patch("/me").send({ displayName: "  Test \n Runner " });

  expect(response.body.user.displayName).toBe("Test Runner");
});

it("removes a secondary sport that becomes the primary sport", async () => {
  const { client } = await createUser(server);
  await client
    .patch("/me")
    .send({ primarySport: "tennis", secondarySports: ["padel", "judo"] })
    .expect(200);

  const response = await client.patch("/me").send({ primarySport: "padel" });

  expect(response.body.user.secondarySports).toEqual(["judo"]);
});

it.each([
  ["displayName", "   "],
  ["displayName", "x".repeat(61)],
  ["primarySport", "unknown-sport"],
  ["secondarySports", ["padel", "running", "judo", "swimming"]],
  ["secondarySports", ["padel", "padel"]],
  ["secondarySports", ["tennis"]],
  ["level", "expert"],
  ["reminderTime", "24:00"],
  ["timezone", "Mars/Olympus"],
])("refuses %s = %j and changes nothing", async (field, value) => {
  const user = await createUser(server);
  const original = await fetchAccount(user);

  const response = await user.client.patch("/me").send({ primarySport: "tennis", [field]: value });

  expect(response.body).toEqual({ code: "invalid_request", message: expect.stringContaining(`body.${field}`) });
  expect(await fetchAccount(user)).toEqual(original);
});
