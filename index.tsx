import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/App";
import { systemClock } from "@/services/clock";
import { createDeviceAudio } from "@/services/device/audio/createDeviceAudio";
import { createDeviceSystem } from "@/services/device/createDeviceSystem";
import { deviceStorage } from "@/services/device/deviceStorage";
import type { Services } from "@/services/services";

const services: Services = {
  storage: deviceStorage,
  clock: systemClock,
  random: Math.random,
  system: createDeviceSystem(),
  ...createDeviceAudio(),
};

function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
