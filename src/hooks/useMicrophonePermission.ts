import { useEffect, useState } from "react";

import type { MicrophonePermission } from "@/services/audio/pitchInput";

import { useAppContext } from "./useAppContext";
import { useSystemStatus } from "./useSystem";

interface PermissionState {
  /** Null until the first check completes. */
  permission: MicrophonePermission | null;
  requestPermission(): void;
}

/** Checks again on each return to the foreground, since the system settings may have changed it. */
export function useMicrophonePermission(): PermissionState {
  const { pitchInput } = useAppContext();
  const isForeground = useSystemStatus("isForeground");
  const [permission, setPermission] = useState<MicrophonePermission | null>(null);

  useEffect(() => {
    if (isForeground) void pitchInput.getPermission().then(setPermission);
  }, [pitchInput, isForeground]);

  return {
    permission,
    requestPermission: () => void pitchInput.requestPermission().then(setPermission),
  };
}
