import { execFileSync } from "node:child_process";

import { type Browser, chromium } from "playwright-core";

/** Launches the executable in CHROMIUM_PATH, or `chromium` from PATH. */
export function launchChromium(args: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  return chromium.launch({ executablePath, args });
}
