import { getMidiAt } from "@/lib/music/positions";
import { STANDARD_TUNINGS } from "@/lib/music/tunings";
import { createDefaultSetup } from "@/lib/quiz/setup";

import type { SampleOptions } from "../../dev/sampleData";
import { EXTREME_SAMPLE, type Scenario } from "./scenario";

function createFretToNoteScenario(name: string, sample: SampleOptions): Scenario {
  return {
    name,
    sample,
    async run(driver, capture) {
      await driver.disableAutoAdvance();
      await driver.tap("New Quiz");
      await capture("setup");
      await driver.tap("Start");
      await capture("question");
      for (let index = 0; index < 10; index++) {
        await driver.answerNote(index % 4 !== 1);
        if (index < 2) await capture(index === 0 ? "correct" : "wrong");
        await driver.advance();
      }
      await capture("result");
    },
  };
}

function createNoteToFretsScenario(
  name: string,
  stringCount: 6 | 8,
  fretTo: number,
  sample: SampleOptions = {},
): Scenario {
  return {
    name,
    sample: { ...sample, stringCount, setup: { mode: "noteToFrets", fretTo } },
    async run(driver, capture) {
      await driver.startQuiz();
      const expected = await driver.readExpectedPositions({
        ...createDefaultSetup(stringCount),
        fretTo,
      });
      const wrong = { ...expected[0], fret: Math.abs(expected[0].fret - 1) };
      await driver.selectPositions([...expected.slice(1), wrong]);
      await capture("selection");
      await driver.tap("Submit");
      await capture("feedback");
    },
  };
}

export const quizScenarios: Scenario[] = [
  createFretToNoteScenario("fret-to-note", {}),
  createFretToNoteScenario("fret-to-note-extreme", EXTREME_SAMPLE),
  createNoteToFretsScenario("note-to-frets-short", 6, 5),
  createNoteToFretsScenario("note-to-frets", 8, 12),
  createNoteToFretsScenario("note-to-frets-extreme", 8, 24, EXTREME_SAMPLE),
  {
    name: "quiz",
    async run(driver, capture) {
      await driver.configureFake("pitchInput", { promptAnswer: "denied" });
      await driver.tap("New Quiz");
      await driver.tap("Clear");
      await capture("setup-invalid");
      await driver.tap("Select all");
      await driver.tap("Play-along");
      await capture("setup-denied");
      await driver.tap("Start");
      await driver.page.evaluate(() =>
        window.previewHost.system.status.setState({ isForeground: false }),
      );
      await capture("paused");
      await driver.tap("Quit quiz");
      await capture("quit");
    },
  },
  {
    name: "play-fret-to-note",
    sample: { setup: { answerMethod: "play" } },
    async run(driver, capture) {
      await driver.disableAutoAdvance();
      await driver.startQuiz();
      await capture("permission");
      await driver.tap("Allow microphone");
      await capture("silent");
      await driver.pluck((await driver.readAskedMidi()) - 0.46);
      await capture("flat");
      await driver.pluck(await driver.readAskedMidi());
      await capture("correct");
    },
  },
  {
    name: "play-note-to-frets",
    sample: { stringCount: 8, setup: { answerMethod: "play", mode: "noteToFrets" } },
    async run(driver, capture) {
      await driver.configureFake("pitchInput", { permission: "granted" });
      await driver.startQuiz();
      await capture("silent");
      const expected = await driver.readExpectedPositions(createDefaultSetup(8));
      await driver.pluck(getMidiAt(STANDARD_TUNINGS[8].openNotes, expected[2]));
      await capture("found");
      await driver.disableAutoAdvance();
      await driver.tap("Give up");
      await capture("feedback");
    },
  },
];
