// End-to-end check: plays both quiz modes in the preview, reloads it and reads Progress.
import assert from "node:assert/strict";

import { createDefaultSetup } from "@/lib/quiz/setup";

import { launchChromium } from "./preview/launchChromium";
import { PreviewDriver } from "./preview/PreviewDriver";
import { startPreviewServer } from "./preview/startPreviewServer";

async function playQuizzes(): Promise<void> {
  const url = await startPreviewServer();
  const browser = await launchChromium();
  const driver = await PreviewDriver.open(browser, url, { viewport: { width: 390, height: 844 } });
  const setup = createDefaultSetup(7);

  await driver.disableAutoAdvance();
  await driver.tap("7 strings");
  await driver.startQuiz();
  for (let index = 0; index < setup.questionCount; index++) {
    await driver.answerNote(index >= 2);
    await driver.advance();
  }
  await driver.waitForText("Nice work");

  await driver.tap("Home");
  await driver.tap("New Quiz");
  await driver.tap("Note to Frets");
  await driver.tap("Start");
  for (let index = 0; index < setup.questionCount; index++) {
    await driver.selectPositions(await driver.readExpectedPositions(setup));
    await driver.tap("Submit");
    await driver.advance();
  }
  await driver.waitForText("Perfect");

  await driver.page.reload();
  await driver.tap("Progress, 2 sessions");
  await driver.page.getByRole("button", { name: /^Fret to Note, .*8\/10, Completed$/ }).waitFor();
  await driver.page.getByRole("button", { name: /^Note to Frets, .*10\/10, Completed$/ }).waitFor();
  assert.deepEqual(driver.errors, []);
  await browser.close();
  console.log("Both quiz modes were played, and their results survived a restart.");
}

void playQuizzes();
