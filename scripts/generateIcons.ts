// Renders the app icons and splash images from assets/icons/mark.svg.
import { readFileSync } from "node:fs";

import { palettes } from "@/themes/theme";

import { launchChromium } from "./preview/launchChromium";

const DIRECTORY = "assets/icons";
const SIZE = 1024;
const { light, dark } = palettes;
/** Android crops adaptive and splash icons to a circle of about 61% of their width. */
const MASKED_SCALE = 0.64;

const IMAGES = [
  { name: "icon", bird: dark.accent, strings: dark.text, scale: 1, background: light.text },
  { name: "adaptive-foreground", bird: dark.accent, strings: dark.text, scale: MASKED_SCALE },
  { name: "adaptive-monochrome", bird: dark.text, strings: dark.text, scale: MASKED_SCALE },
  { name: "splash-light", bird: light.accent, strings: light.text, scale: 1 },
  { name: "splash-dark", bird: dark.accent, strings: dark.text, scale: 1 },
];

async function generateIcons(): Promise<void> {
  const mark = readFileSync(`${DIRECTORY}/mark.svg`, "utf8");
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { name, bird, strings, scale, background } of IMAGES) {
    await page.setContent(`<style>
      body { margin: 0; color: ${strings}; background: ${background ?? "transparent"} }
      svg { display: block; scale: ${scale} }
      #bird { fill: ${bird} }
    </style>${mark}`);
    await page.screenshot({ path: `${DIRECTORY}/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void generateIcons();
