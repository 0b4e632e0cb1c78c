import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { type EdgeInsets, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { App } from "@/App";

import type { PreviewHost } from "./PreviewHost";

// Gives react-native-web's switch the shape of a phone's, and turns off what only a browser
// does. Scroll anchoring would pin a list to its footer while pages load above it.
const PHONE_CSS = `
  * { scrollbar-width: none; overflow-anchor: none; -webkit-font-smoothing: antialiased }
  input:focus, [aria-modal] *:focus:not(:focus-visible) { outline: none }
  div:has(> input[role=switch]) { width: 51px !important; height: 31px !important }
  div:has(> input[role=switch]) > div:first-child { height: 100% !important; border-radius: 16px !important }
  div:has(> input[role=switch]) > div:nth-child(2) {
    top: 2px; width: 27px !important; height: 27px !important; margin-left: 2px !important;
    background: #fff !important; box-shadow: 0 1px 3px #0004 !important }
  div:has(> input[role=switch]:checked) > div:nth-child(2) { margin-left: -29px !important }
`;

/** Returns the safe area of an iPhone or iPad with this window size. */
function getInsets(width: number, height: number): EdgeInsets {
  if (Math.max(width, height) < 700)
    return { top: width < height ? 20 : 0, bottom: 0, left: 0, right: 0 };
  if (Math.min(width, height) > 700) return { top: 24, bottom: 20, left: 0, right: 0 };
  return width < height
    ? { top: 47, bottom: 34, left: 0, right: 0 }
    : { top: 0, bottom: 21, left: 47, right: 47 };
}

/** The app on the preview's fakes, filling the window. */
export function PhoneApp({ host }: { host: PreviewHost }): ReactElement {
  const { count, services } = useStore(host.launch);
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaInsetsContext value={getInsets(width, height)}>
      <style>{PHONE_CSS}</style>
      <App key={count} services={services} />
    </SafeAreaInsetsContext>
  );
}
