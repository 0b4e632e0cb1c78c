// Checks what would ship. Needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { checkBundles } from "./checkBundles";
import { checkLocaleKeys } from "./checkLocaleKeys";
import { checkNativeConfig } from "./checkNativeConfig";

const workDirectory = mkdtempSync(join(tmpdir(), "fretwren-release-"));
try {
  checkLocaleKeys();
  checkNativeConfig(join(workDirectory, "project"));
  checkBundles(join(workDirectory, "bundles"));
} finally {
  rmSync(workDirectory, { recursive: true });
}
