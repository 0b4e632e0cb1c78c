import type { SampleOptions } from "../../dev/sampleData";
import { EXTREME_SAMPLE, type Scenario } from "./scenario";

function createTunerScenario(name: string, sample: SampleOptions): Scenario {
  return {
    name,
    sample,
    async run(driver, capture) {
      await driver.configureFake("pitchInput", { permission: "granted" });
      await driver.tap(/^Tuner/);
      await capture("silent");
      await driver.pluck(40.02);
      await driver.page.getByRole("radio", { name: /In tune$/ }).waitFor();
      await capture("in-tune");
      await driver.pluck(44.68);
      await capture("flat");
      await driver.tap(/^String 5/, "radio");
      await driver.pluck(47);
      await capture("pinned");
    },
  };
}

function createLearningScenario(name: string, sample: SampleOptions, lesson: RegExp): Scenario {
  return {
    name,
    sample,
    async run(driver, capture) {
      await driver.tap(/^Learn/);
      await capture("path");
      await driver.tap(lesson);
      await capture("lesson");
      await driver.tap("Back");
      await driver.tap("Back");
      await driver.tap(/^Explore/);
      await capture("explore");
      await driver.tap("Quiz me on these notes");
      await capture("limited-setup");
      await driver.tap("Back");
      await driver.tap(/^Minor pentatonic/);
      await capture("patterns");
      await driver.tap("Lydian", "radio");
      await driver.tap("Turn to landscape");
      const { width, height } = driver.page.viewportSize() ?? { width: 0, height: 0 };
      await driver.page.setViewportSize({ width: height, height: width });
      await capture("landscape");
    },
  };
}

export const toolScenarios: Scenario[] = [
  createTunerScenario("tuner", {}),
  createTunerScenario("tuner-extreme", EXTREME_SAMPLE),
  {
    name: "tuner-microphone",
    async run(driver, capture) {
      await driver.configureFake("pitchInput", { promptAnswer: "denied" });
      await driver.tap(/^Tuner/);
      await capture("not-asked");
      await driver.tap("Allow microphone");
      await capture("denied");
      await driver.tap("Back");
      await driver.configureFake("pitchInput", { permission: "granted", isFailing: true });
      await driver.tap(/^Tuner/);
      await capture("unavailable");
    },
  },
  {
    name: "metronome",
    async run(driver, capture) {
      await driver.tap(/^Metronome/);
      await driver.tap("Start");
      await capture("running");
      await driver.tap("Stop");
      for (let beatCount = 4; beatCount < 12; beatCount++)
        await driver.tap("Increase Beats per bar");
      await driver.page.getByLabel("Beats per minute").fill("300");
      await driver.page.keyboard.press("Enter");
      await driver.configureFake("audioOutput", { isFailing: true });
      await driver.tap("Start");
      await capture("no-sound");
    },
  },
  createLearningScenario("learn", {}, /Lesson 1 /),
  createLearningScenario("learn-extreme", EXTREME_SAMPLE, /Lesson 16 /),
];
