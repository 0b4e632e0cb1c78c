// Captures every screen and state into screenshots/<size>-<scheme>/.
// Arguments select scenarios, sizes and schemes: `npm run screenshots -- tuner phone dark`.
import { availableParallelism } from "node:os";

import { launchChromium } from "../preview/launchChromium";
import { PreviewDriver } from "../preview/PreviewDriver";
import { startPreviewServer } from "../preview/startPreviewServer";
import { overviewScenarios } from "./overviewScenarios";
import { quizScenarios } from "./quizScenarios";
import { toolScenarios } from "./toolScenarios";

const VIEWPORTS = [
  { name: "small", width: 320, height: 568 },
  { name: "phone", width: 390, height: 844 },
  { name: "tablet", width: 820, height: 1180 },
];
const SCHEMES = [{ name: "light" }, { name: "dark" }] as const;
const ANIMATION_WAIT_MS = 900;

/** Returns the items whose name starts with an argument, or all of them if none does. */
function selectByArguments<Item extends { name: string }>(items: readonly Item[]): readonly Item[] {
  const selected = items.filter(({ name }) =>
    process.argv.slice(2).some((argument) => name.startsWith(argument)),
  );
  return selected.length > 0 ? selected : items;
}

async function captureScreenshots(): Promise<void> {
  const url = await startPreviewServer();
  const browser = await launchChromium();
  const jobs = selectByArguments([
    ...overviewScenarios,
    ...quizScenarios,
    ...toolScenarios,
  ]).flatMap((scenario) =>
    selectByArguments(VIEWPORTS).flatMap((viewport) =>
      selectByArguments(SCHEMES).map((scheme) => ({
        scenario,
        viewport,
        colorScheme: scheme.name,
      })),
    ),
  );

  async function runJobs(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const { scenario, viewport, colorScheme } = job;
      const prefix = `screenshots/${viewport.name}-${colorScheme}/${scenario.name}`;
      const driver = await PreviewDriver.open(browser, url, {
        viewport,
        colorScheme,
        deviceScaleFactor: 2,
      });
      await driver.loadSample(scenario.sample ?? {});
      await scenario
        .run(driver, async (state) => {
          await driver.page.waitForTimeout(ANIMATION_WAIT_MS);
          await driver.page.screenshot({ path: `${prefix}.${state}.png` });
        })
        .catch((error: Error) => driver.errors.push(error.message));
      console.log([prefix, ...new Set(driver.errors)].join("\n  "));
      if (driver.errors.length > 0) process.exitCode = 1;
      await driver.page.close();
    }
  }

  await Promise.all(Array.from({ length: Math.min(availableParallelism(), 4) }, runJobs));
  await browser.close();
}

void captureScreenshots();
