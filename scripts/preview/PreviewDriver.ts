import type { Browser, BrowserContextOptions, Page } from "playwright-core";

import { convertMidiToFrequency, DEFAULT_A4_HZ } from "@/lib/music/frequency";
import { formatPitchClass, getPitchClass, PITCH_CLASSES } from "@/lib/music/notes";
import {
  getMidiAt,
  getPitchClassAt,
  listPositions,
  type Position,
  type Region,
} from "@/lib/music/positions";
import { STANDARD_TUNINGS } from "@/lib/music/tunings";

import type { SampleOptions } from "../../dev/sampleData";

/** Covers Metro's first bundling of the preview. */
const LOAD_TIMEOUT_MS = 300_000;
/** Longer than the quiz's double-tap window. */
const QUIZ_TAP_DELAY_MS = 350;
const QUESTION_SEED = 3;

/** Uses the preview as a player would. Quiz answers assume a standard tuning and sharp naming. */
export class PreviewDriver {
  /** Uncaught errors and console errors, in order. */
  readonly errors: string[] = [];

  private constructor(readonly page: Page) {
    page.on("pageerror", (error) => this.errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && this.errors.push(message.text()));
  }

  static async open(
    browser: Browser,
    url: string,
    options: BrowserContextOptions,
  ): Promise<PreviewDriver> {
    const driver = new PreviewDriver(await browser.newPage(options));
    await driver.page.goto(`${url}/?phone`, { timeout: LOAD_TIMEOUT_MS });
    await driver.page.getByRole("heading", { name: "Fretwren" }).waitFor();
    return driver;
  }

  async loadSample(options: SampleOptions): Promise<void> {
    await this.page.evaluate(([sample, seed]) => window.previewHost.loadSample(sample, seed), [
      options,
      QUESTION_SEED,
    ] as const);
  }

  /** Taps the last match, which is the one in the topmost sheet. */
  async tap(
    name: string | RegExp,
    role: "button" | "checkbox" | "radio" | "switch" = "button",
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async startQuiz(): Promise<void> {
    await this.tap("New Quiz");
    await this.tap("Start");
  }

  /** Returns the MIDI note of the position that Fret to Note asks for. */
  async readAskedMidi(): Promise<number> {
    const title = await this.page.getByText(/^String \d, fret \d+$/).innerText();
    const [string, fret] = title.match(/\d+/g)?.map(Number) ?? [];
    return getMidiAt(STANDARD_TUNINGS[8].openNotes, { string, fret });
  }

  async answerNote(isCorrect: boolean): Promise<void> {
    await this.page.waitForTimeout(QUIZ_TAP_DELAY_MS);
    const name = formatPitchClass(
      getPitchClass((await this.readAskedMidi()) + (isCorrect ? 0 : 1)),
      "sharp",
    );
    await this.tap(new RegExp(`^${name.replace("♯", " sharp")}( or .*)?$`));
  }

  /** Returns the positions in `region` of the note that Note to Frets asks for. */
  async readExpectedPositions(region: Region): Promise<Position[]> {
    const title = await this.page.getByRole("heading", { name: /^Find all/ }).innerText();
    const name = title.split(" ").at(-1)?.split("/")[0];
    const target = PITCH_CLASSES.find(
      (pitchClass) => formatPitchClass(pitchClass, "sharp") === name,
    );
    return listPositions(region).filter(
      (position) => getPitchClassAt(STANDARD_TUNINGS[8].openNotes, position) === target,
    );
  }

  async selectPositions(positions: Position[]): Promise<void> {
    await this.page.waitForTimeout(QUIZ_TAP_DELAY_MS);
    for (const { string, fret } of positions)
      await this.tap(`String ${string}, fret ${fret}`, "checkbox");
  }

  async advance(): Promise<void> {
    await this.page.waitForTimeout(QUIZ_TAP_DELAY_MS);
    await this.tap("Next");
  }

  /** Plays a fractional MIDI note into the fake microphone. */
  async pluck(midi: number): Promise<void> {
    await this.page.waitForFunction(() => window.previewHost.pitchInput.isOpen);
    await this.page.evaluate(
      (frequencyHz) => window.previewHost.pitchInput.playPluck(frequencyHz),
      convertMidiToFrequency(midi, DEFAULT_A4_HZ),
    );
  }

  /** Sets fields of one of the preview's fakes. */
  async configureFake(
    name: "pitchInput" | "audioOutput" | "storage",
    fields: object,
  ): Promise<void> {
    await this.page.evaluate(
      ([fake, values]) => void Object.assign(window.previewHost[fake], values),
      [name, fields] as const,
    );
  }

  /** Keeps feedback on screen, as it does for a screen reader. */
  async disableAutoAdvance(): Promise<void> {
    await this.page.evaluate(() =>
      window.previewHost.system.status.setState({ isScreenReaderEnabled: true }),
    );
  }
}
