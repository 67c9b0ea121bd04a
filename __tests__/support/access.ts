import { fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { FakeApi } from "../../dev/fakeApi/FakeApi";
import { FakeUser } from "../../dev/fakeApi/FakeUser";
import { createMembership, createNewAccount, FIXED_TIMESTAMP } from "../../dev/fakeApi/fixtures";
import { createSession } from "../../sync/session";
import { advanceTime, enterText, pressControl } from "./app";
import { createPhone } from "./phone";

const USER_ID = "newcomer";

export const EMAIL = `${USER_ID}@warmdown.test`;

export function createApplication(status = "pending") {
  return {
    id: "application",
    userId: USER_ID,
    sport: "rowing",
    level: "amateur",
    motivation: "To race better.",
    status,
    submittedAt: FIXED_TIMESTAMP,
  };
}

/** A phone signed in to an account with no membership. `account` is the fake API's copy. */
export async function createApplicantPhone({ intent = "apply", user = {}, ...changes } = {}) {
  const account = { ...createNewAccount(USER_ID), ...changes };
  Object.assign(account.user, user);

  const fakeApi = new FakeApi();
  fakeApi.users.set(USER_ID, new FakeUser(account));

  const phone = createPhone(fakeApi);
  const session = createSession(phone);
  await session.sessionStore.commit({ intent });
  await session.signIn({ provider: "google", identityToken: USER_ID });
  return { ...phone, account };
}

/** A phone whose athlete has applied and redeemed a code. */
export function createOnboardingPhone(user = {}) {
  return createApplicantPhone({
    user: { displayName: "Test Rower", level: "amateur", ...user },
    application: createApplication("invited"),
    membership: createMembership(USER_ID),
  });
}

export function getHeading(name) {
  return screen.getByRole("heading", { name });
}

/** Goes from Welcome to "Check your email". */
export async function requestLink({ button = "Apply", email = EMAIL } = {}) {
  await pressControl(button);
  await enterText("Email address", email);
  await pressControl("Email me a link");
}

export async function pasteLink(link = "https://api.warmdown.test/auth/link#token=link-token") {
  await pressControl("Paste the link instead");
  await enterText("Sign-in link", link);
  await pressControl("Sign in");
}

export async function chooseSport(controlName, sportName) {
  await pressControl(controlName);
  await enterText("Search sports", sportName);
  fireEvent.press(within(screen.getByLabelText("Choose a sport")).getByRole("button", { name: sportName }));
  await advanceTime();
}

export async function choosePickerValue(label, value) {
  const isInSheet = Platform.OS === "ios";

  if (isInSheet) {
    await pressControl(new RegExp(`^${label}:`));
  }
  fireEvent(screen.getAllByLabelText(label).at(-1), "valueChange", value);
  await advanceTime();
  if (isInSheet) {
    await pressControl("Done");
  }
}
