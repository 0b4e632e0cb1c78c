const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    let delegate = ReactNativeDelegate()\n";
const STATEMENT =
  "    try? AVAudioSession.sharedInstance().setAllowHapticsAndSystemSoundsDuringRecording(true)\n";

/** iOS mutes haptics while the microphone is open, and expo-audio has no option to allow them. */
module.exports = function withHapticsDuringRecording(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const { contents } = delegateConfig.modResults;
    if (!contents.includes(STATEMENT)) {
      delegateConfig.modResults.contents = `import AVFoundation\n${contents.replace(ANCHOR, STATEMENT + ANCHOR)}`;
    }
    return delegateConfig;
  });
};
