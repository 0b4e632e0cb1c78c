import type { PitchInput } from "./pitchInput";

type ReadPermission = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/**
 * Android reports an expired "Only this time" grant as a denial that can be asked again. Such a
 * permission counts as undetermined until the player refuses a prompt in this process.
 */
export function mapPermissions(
  getNative: ReadPermission,
  requestNative: ReadPermission,
): Pick<PitchInput, "getPermission" | "requestPermission"> {
  let hasRefusedPrompt = false;
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getNative();
      if (granted) return "granted";
      return canAskAgain && !hasRefusedPrompt ? "undetermined" : "denied";
    },
    async requestPermission() {
      const { granted } = await requestNative();
      hasRefusedPrompt = !granted;
      return granted ? "granted" : "denied";
    },
  };
}
