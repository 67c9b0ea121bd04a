import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import path from "node:path";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../screenshots");
/** The default viewport is last, so that a test continues at that size. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 250;
const MIN_CONTROL_SIZE = 44;
const CONTROL_SELECTOR =
  "input, textarea, select, [role=button], [role=tab], [role=radio], [role=checkbox], [role=slider]";

async function findSeriousViolations(page) {
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.analyze();

  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findSmallControls(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );

  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_CONTROL_SIZE);
}

/** Waits for the `subject` locator, saves the screen at each viewport with `subject` in view, and audits it. */
export async function captureScreen(name, subject) {
  const page = subject.page();
  const visibleSubject = subject.filter({ visible: true }).first();
  await expect(visibleSubject).toBeVisible();

  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await visibleSubject.evaluateAll(([element]) => element?.scrollIntoViewIfNeeded());
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${width}x${height}`, `${name}.png`) });
  }

  expect.soft(await findSmallControls(page), `${name}: controls under ${MIN_CONTROL_SIZE} points`).toEqual([]);
  expect.soft(await findSeriousViolations(page), `${name}: axe violations`).toEqual([]);
  expect.soft(await page.pageErrors({ filter: "all" }), `${name}: page errors`).toEqual([]);
}
