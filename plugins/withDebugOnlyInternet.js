const path = require("node:path");

const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const PERMISSION = "android.permission.INTERNET";
const DEBUG_SOURCE_SETS = ["debug", "debugOptimized"];

/** Blocks network access in Android release builds. Debug builds keep it to reach Metro. */
module.exports = function withDebugOnlyInternet(config) {
  const { Manifest, Permissions } = AndroidConfig;
  return withDangerousMod(Permissions.withBlockedPermissions(config, [PERMISSION]), [
    "android",
    async (modConfig) => {
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const manifestPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          "app/src",
          sourceSet,
          "AndroidManifest.xml",
        );
        const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
        Permissions.ensurePermission(manifest, PERMISSION);
        await Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
};
