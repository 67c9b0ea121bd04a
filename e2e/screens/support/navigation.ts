export function clickButton(page, name) {
  return page.getByRole("button", { name }).first().click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function closeSheet(page) {
  await clickButton(page, "Dismiss");
  await page.getByRole("button", { name: "Dismiss" }).waitFor({ state: "hidden" });
}

/** Signs in as one of the development server's seeded accounts. */
export async function chooseTestAccount(page, accountName) {
  await page.goto("/");
  await clickButton(page, "Apply");
  await clickButton(page, "Use a test account");
  await clickButton(page, accountName);
}
