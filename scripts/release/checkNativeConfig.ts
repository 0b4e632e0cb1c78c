import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";

import { EXPO_ENVIRONMENT } from "../preview/startPreviewServer";

const ANDROID_PERMISSIONS = ["MODIFY_AUDIO_SETTINGS", "RECORD_AUDIO", "VIBRATE"];

/** Runs `expo prebuild` on a copy of the configuration, and checks what it generates. */
export function checkNativeConfig(projectDirectory: string): void {
  mkdirSync(projectDirectory);
  for (const name of ["package.json", "app.json", "assets", "plugins"]) {
    cpSync(name, join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    stdio: ["ignore", "ignore", "inherit"],
  });
  function readGenerated(path: string): string {
    return readFileSync(join(projectDirectory, path), "utf8");
  }

  const manifest = readGenerated("android/app/src/main/AndroidManifest.xml");
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  ]
    .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  assert.match(readGenerated("android/app/src/debug/AndroidManifest.xml"), /permission\.INTERNET/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /<service/);
  assert.match(readGenerated("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=1024$/m);

  const infoPlist = readGenerated("ios/Fretwren/Info.plist");
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
    "NSLocalNetworkUsageDescription",
    "NSMicrophoneUsageDescription",
  ]);
  // expo-dev-client adds the local network key, and a build phase that strips it from releases.
  assert.match(
    readGenerated("ios/Fretwren.xcodeproj/project.pbxproj"),
    /Strip Local Network Keys for Release/,
  );
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  assert.match(infoPlist, /UIInterfaceOrientationLandscapeLeft/);
  assert.match(
    readGenerated("ios/Fretwren/AppDelegate.swift"),
    /setAllowHapticsAndSystemSoundsDuringRecording/,
  );
  console.log("Native configuration: permissions, background modes and backup are as expected");
}
