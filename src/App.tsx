import "@/locales/i18n";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppContext, type AppContextValue, useAppContext } from "@/hooks/useAppContext";
import { useSetting } from "@/hooks/usePreferences";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/services/services";
import { loadAppStore } from "@/store/appStore";
import { fontAssets } from "@/themes/fontAssets";
import { palettes } from "@/themes/theme";
import { ColorSchemeContext } from "@/themes/useTheme";

/** Renders nothing, leaving the splash screen visible, until fonts and stored data are ready. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [context, setContext] = useState<AppContextValue | null>(null);

  useEffect(() => {
    void loadAppStore(services.storage, services.clock).then((store) =>
      setContext({ ...services, ...store }),
    );
  }, [services]);

  if (context === null || !(areFontsLoaded || fontError)) return null;
  return (
    <AppContext value={context}>
      <ThemedApp />
    </AppContext>
  );
}

function ThemedApp(): ReactElement {
  const { system } = useAppContext();
  const appearance = useSetting("appearance");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => system.setAppearance(appearance), [system, appearance]);
  useEffect(() => system.setWindowColor(palettes[colorScheme].page), [system, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <GestureHandlerRootView>
        <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
        <RootNavigator onReady={system.hideSplashScreen} />
      </GestureHandlerRootView>
    </ColorSchemeContext>
  );
}
