import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { createMembership } from "../../../dev/fakeApi/fixtures";
import { HANDLERS } from "../../../dev/fakeApi/handlers";
import { getTimezone } from "../../../utils/dates";
import { createApplicantPhone, getHeading } from "../../support/access";
import { enterText, launchApp, pressControl } from "../../support/app";

const redeemInvite = jest.spyOn(HANDLERS, "redeemInvite");

async function openInviteScreen() {
  const phone = await createApplicantPhone({ intent: "invite" });
  await launchApp(phone);
  return phone;
}

async function submitCode(code = "K7MQ2XRD") {
  await enterText("Invite code", code);
  await pressControl("Join the beta");
}

describe("invite code", () => {
  it("admits the athlete to the cohort of a valid code", async () => {
    await openInviteScreen();

    await submitCode();

    expect(screen.getByText(/Welcome to cohort 3/)).toBeOnTheScreen();
  });

  it("ignores letter case, spaces and dashes in a pasted code", async () => {
    await openInviteScreen();

    await submitCode(" k7mq – 2xrd\n");

    expect(redeemInvite.mock.lastCall[0].body).toEqual({ code: "K7MQ2XRD", timezone: getTimezone() });
  });

  it("sends nothing for an incomplete code", async () => {
    await openInviteScreen();

    await submitCode("K7MQ");

    expect(screen.getByText("Enter all 8 characters.")).toBeOnTheScreen();
    expect(redeemInvite).not.toHaveBeenCalled();
  });

  it.each([
    ["This cohort is full", 409, "cohort_full"],
    ["That code was already used", 409, "invite_used"],
    ["We don't know that code", 404, "invite_unknown"],
  ])('says "%s" on %i %s', async (expectedTitle, status, code) => {
    const phone = await openInviteScreen();
    phone.fakeApi.setFault({ type: "refusal", status, code }, "redeemInvite");

    await submitCode();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("clears a refused code for another attempt", async () => {
    const phone = await openInviteScreen();
    phone.fakeApi.setFault({ type: "refusal", status: 409, code: "cohort_full" }, "redeemInvite");
    await submitCode();

    await pressControl("Try another code");

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("");
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("continues when the athlete already joined on another phone", async () => {
    const phone = await openInviteScreen();
    phone.account.membership = createMembership(phone.account.user.id);
    phone.fakeApi.setFault({ type: "refusal", status: 409, code: "already_member" }, "redeemInvite");

    await submitCode();

    expect(getHeading("You're in")).toBeOnTheScreen();
  });
});
