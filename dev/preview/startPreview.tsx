import { registerRootComponent } from "expo";

import { PhoneApp } from "./PhoneApp";
import { PreviewHost } from "./PreviewHost";
import { PreviewShell } from "./PreviewShell";

if (new URLSearchParams(location.search).has("phone")) {
  const host = new PreviewHost();
  window.previewHost = host;
  registerRootComponent(() => <PhoneApp host={host} />);
} else {
  registerRootComponent(PreviewShell);
}
