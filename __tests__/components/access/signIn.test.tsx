import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Button } from "../../../components/ui/Button";
import { HANDLERS } from "../../../dev/fakeApi/handlers";
import { seedTestAccounts } from "../../../dev/fakeApi/seedTestAccounts";
import { createTestAccountProvider } from "../../../dev/identity/testAccountProvider";
import { EMAIL, getHeading, pasteLink, requestLink } from "../../support/access";
import { enterText, launchApp, pressControl, relaunchApp } from "../../support/app";
import { createPhone, createSignedInPhone, setAirplaneMode } from "../../support/phone";

const LINK_URL = "/sign-in-link?token=link-token";

const sendSignInLink = jest.spyOn(HANDLERS, "sendSignInLink");
const createSession = jest.spyOn(HANDLERS, "createSession");

function getRequestBodies(handler) {
  return handler.mock.calls.map(([{ body }]) => body);
}

describe("requesting a sign-in link", () => {
  it("ignores letter case and outer spaces in the address", async () => {
    await launchApp(createPhone());

    await requestLink({ email: " NewComer@Warmdown.test " });

    expect(getRequestBodies(sendSignInLink)).toEqual([{ email: EMAIL }]);
    expect(getHeading("Check your email")).toBeOnTheScreen();
  });

  it("sends nothing for a malformed address", async () => {
    await launchApp(createPhone());

    await requestLink({ email: "newcomer" });

    expect(screen.getByText("That doesn't look like an email address.")).toBeOnTheScreen();
    expect(sendSignInLink).not.toHaveBeenCalled();
  });

  it("keeps the address when the server is unreachable", async () => {
    const phone = createPhone();
    setAirplaneMode(phone, true);
    await launchApp(phone);

    await requestLink();

    expect(screen.getByText("Can't reach Warmdown")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email address")).toHaveDisplayValue(EMAIL);
  });

  it("sends the link again", async () => {
    await launchApp(createPhone());
    await requestLink();

    await pressControl("Send it again");

    expect(getRequestBodies(sendSignInLink)).toEqual([{ email: EMAIL }, { email: EMAIL }]);
  });

  it("offers the address for correction", async () => {
    await launchApp(createPhone());
    await requestLink();

    await pressControl("Use a different address");

    expect(screen.getByLabelText("Email address")).toHaveDisplayValue(EMAIL);
  });

  it("goes back to Welcome after a relaunch", async () => {
    const phone = createPhone();
    await launchApp(phone);
    await requestLink();
    const app = await relaunchApp(phone);

    await pressControl("Back");

    expect(app.getPathname()).toBe("/welcome");
  });
});

describe("opening a sign-in link", () => {
  it.each([
    ["Apply", "/apply"],
    ["I have an invite", "/invite"],
  ])("continues from the %s button to %s", async (button, expectedPath) => {
    const app = await launchApp(createPhone());
    await requestLink({ button });

    await pasteLink();

    expect(app.getPathname()).toBe(expectedPath);
  });

  it("sends the token once with the stored address on a cold start", async () => {
    const phone = createPhone();
    await launchApp(phone);
    await requestLink();
    screen.unmount();

    await launchApp(phone, LINK_URL);

    expect(getRequestBodies(createSession)).toEqual([{ provider: "email", email: EMAIL, token: "link-token" }]);
  });

  it("asks for the address on a phone that requested no link", async () => {
    await launchApp(createPhone(), LINK_URL);

    await enterText("Email address", EMAIL);
    await pressControl("Sign in");

    expect(getRequestBodies(createSession)).toEqual([{ provider: "email", email: EMAIL, token: "link-token" }]);
  });

  it("refuses pasted text that has no token", async () => {
    await launchApp(createPhone());
    await requestLink();

    await pasteLink("https://api.warmdown.test/auth/link");

    expect(screen.getByText(/That isn't a sign-in link/)).toBeOnTheScreen();
  });

  it.each([
    ["sign_in_link_expired", "That link has expired"],
    ["sign_in_link_used", "That link was already used"],
    ["sign_in_link_invalid", "That link doesn't match"],
  ])("explains %s and offers a new link", async (code, expectedTitle) => {
    const phone = createPhone();
    phone.fakeApi.setFault({ type: "refusal", status: 401, code }, "createSession");
    await launchApp(phone);
    await requestLink();

    await pasteLink();

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send a new link" })).toBeOnTheScreen();
  });

  it("retries the same link after a network failure", async () => {
    const phone = createPhone();
    const app = await launchApp(phone);
    await requestLink();
    setAirplaneMode(phone, true);
    await pasteLink();
    setAirplaneMode(phone, false);

    await pressControl("Try again");

    expect(app.getPathname()).toBe("/apply");
  });
});

describe("identity providers", () => {
  function launchWithProvider(requestCredentials) {
    const provider = {
      name: "Provider",
      Button: (props) => <Button label="Provider" {...props} />,
      requestCredentials,
    };
    return launchApp({ ...createPhone(), identityProviders: [provider] }, "/sign-in");
  }

  it("signs in to the account chosen in the development chooser", async () => {
    const phone = createPhone();
    const accounts = seedTestAccounts(phone.fakeApi);
    phone.identityProviders = [createTestAccountProvider(async () => accounts)];
    await launchApp(phone, "/sign-in");

    await pressControl("Use a test account");
    await pressControl(/^New member/);

    expect(phone.tokenStorage.token).toBe("new-member");
    expect(getHeading("Journal")).toBeOnTheScreen();
  });

  it("shows no error when the athlete cancels", async () => {
    await launchWithProvider(async () => null);

    await pressControl("Provider");

    expect(screen.queryByRole("alert")).toBeNull();
    expect(createSession).not.toHaveBeenCalled();
  });

  it("suggests email when the provider fails", async () => {
    await launchWithProvider(() => Promise.reject(new Error("Play Services are missing")));

    await pressControl("Provider");

    expect(screen.getByText("Try again, or sign in with your email.")).toBeOnTheScreen();
  });
});

describe("an expired session", () => {
  it("returns to Sign-in with the reason and the account's address", async () => {
    const phone = await createSignedInPhone();
    phone.fakeApi.setFault({ type: "refusal", status: 401, code: "unauthenticated" });

    await launchApp(phone);

    expect(screen.getByText("Your session has ended")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email address")).toHaveDisplayValue("member@warmdown.test");
  });
});
