import type { SampleOptions } from "../../dev/sampleData";
import type { PreviewDriver } from "../preview/PreviewDriver";

/** A route through the app that captures one image per state. */
export interface Scenario {
  name: string;
  sample?: SampleOptions;
  run(driver: PreviewDriver, capture: (state: string) => Promise<void>): Promise<void>;
}

/** The hardest layout: 8 strings, frets 0–24, left-handed, both namings, a 30-character name. */
export const EXTREME_SAMPLE: SampleOptions = {
  sessionCount: 12,
  tunings: [
    { name: "DADGAD", openNotes: [62, 57, 55, 50, 45, 38] },
    { name: "Weekend Wall-of-Sound Workshop", openNotes: [64, 59, 55, 50, 45, 40, 35, 30] },
  ],
  settings: { leftHanded: true, noteNaming: "both" },
  setup: { fretTo: 24 },
};

export async function scrollTo({ page }: PreviewDriver, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}
