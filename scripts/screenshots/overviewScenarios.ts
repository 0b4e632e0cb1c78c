import type { SampleOptions } from "../../dev/sampleData";
import { EXTREME_SAMPLE, type Scenario, scrollTo } from "./scenario";

function createProgressScenario(name: string, sample: SampleOptions): Scenario {
  return {
    name,
    sample,
    async run(driver, capture) {
      await capture("home");
      await driver.tap(/^Progress/);
      await capture("progress");
      await driver.tap("String 3, fret 5");
      await scrollTo(driver, "Fretboard");
      await capture("heatmap");
      await scrollTo(driver, "By string");
      await capture("sessions");
      await driver.page
        .getByRole("button", { name: /^Note to Frets, / })
        .first()
        .click();
      await capture("past-result");
    },
  };
}

function createTrendScenario(sessionCount: number): Scenario {
  return {
    name: `history-${sessionCount}`,
    sample: { sessionCount },
    async run(driver, capture) {
      await driver.tap(/^Progress/);
      await capture("progress");
    },
  };
}

export const overviewScenarios: Scenario[] = [
  {
    name: "first-launch",
    async run(driver, capture) {
      await capture("home");
      await driver.tap("Settings");
      await capture("settings");
      await driver.tap("Reset progress");
      await capture("reset");
    },
  },
  ...[0, 1, 2].map(createTrendScenario),
  createProgressScenario("history", { sessionCount: 36 }),
  createProgressScenario("history-extreme", EXTREME_SAMPLE),
  {
    name: "storage",
    sample: { sessionCount: 3 },
    async run(driver, capture) {
      await driver.tap(/^Progress/);
      await driver.page.evaluate(() => {
        window.previewHost.storage.get = () => new Promise(() => {});
      });
      await driver.tap(/Completed$/);
      await capture("result-loading");
      await driver.tap("Back");
      await driver.page.evaluate(() => {
        window.previewHost.storage.get = () => Promise.reject(new Error("Simulated read failure"));
      });
      await driver.tap(/Completed$/);
      await capture("result-unreadable");
      await driver.page.reload();
      await driver.page.evaluate(() => window.previewHost.corruptSettings());
      await capture("invalid");
      await driver.page.evaluate(() => window.previewHost.setReadsFailing(true));
      await driver.configureFake("storage", { remainingWriteCount: 0 });
      await driver.tap("7 strings");
      await capture("failing");
    },
  },
  {
    name: "tunings",
    async run(driver, capture) {
      await driver.tap(/^Tunings/);
      await capture("empty");
      await driver.tap("New tuning");
      await capture("editor");
      await driver.tap(/^String 1, /);
      await driver.tap("5");
      await driver.tap("A", "radio");
      await capture("note-picker");
      await driver.tap("Done");
      await driver.tap("Save and use");
      await capture("invalid");
      await driver.tap(/^Start from a template/);
      await capture("templates");
      await driver.tap(/^DADGAD/);
      await driver.tap("Back");
      await capture("discard");
    },
  },
  {
    name: "tunings-extreme",
    sample: EXTREME_SAMPLE,
    async run(driver, capture) {
      await driver.tap(/^Tunings/);
      await capture("list");
      await driver.tap(/^Edit Weekend/);
      await capture("editor");
      await driver.tap("Delete tuning");
      await capture("delete");
    },
  },
];
