import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { EXPO_ENVIRONMENT } from "../preview/startPreviewServer";

const NETWORK_API_PATTERN =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|openURL)\b|https?:\/\//;

/** Exports both Hermes bundles, and checks which of the project's modules they contain. */
export function checkBundles(outputDirectory: string): void {
  execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", outputDirectory], {
    env: EXPO_ENVIRONMENT,
    stdio: ["ignore", "ignore", "inherit"],
  });
  for (const platform of ["ios", "android"]) {
    const directory = join(outputDirectory, "_expo/static/js", platform);
    const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
    assert.ok(bundleName, `${directory} has no Hermes bundle`);
    const bundlePath = join(directory, bundleName);
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, "utf8"),
    );
    const ownSources = sources.filter(
      (source) => source.startsWith("/") && !source.includes("/node_modules/"),
    );

    assert.ok(
      ownSources.includes("/src/App.tsx"),
      `The ${platform} source map does not list /src/App.tsx`,
    );
    const foreignSources = ownSources.filter(
      (source) => !/^\/(index\.tsx|src\/|assets\/)/.test(source) || source.includes("__tests__"),
    );
    assert.deepEqual(foreignSources, [], `The ${platform} bundle contains development modules`);
    const networkSources = ownSources.filter(
      (source) =>
        /\.tsx?$/.test(source) && NETWORK_API_PATTERN.test(readFileSync(`.${source}`, "utf8")),
    );
    assert.deepEqual(networkSources, [], `Modules of the ${platform} bundle mention a network API`);
    console.log(
      `${platform} bundle: ${statSync(bundlePath).size} bytes with an external source map`,
    );
  }
}
