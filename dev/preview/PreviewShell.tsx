import { type ReactElement, type SyntheticEvent, useState } from "react";

import { ControlPanel } from "./ControlPanel";
import type { PreviewHost } from "./PreviewHost";

const PHONE = { width: 390, height: 844 };

const SHELL_CSS = `
  .shell { display: flex; flex: 1; flex-wrap: wrap; gap: 32px; padding: 16px; overflow: auto;
    justify-content: center; align-items: center; background: #8a8a8e; font: 13px system-ui, sans-serif }
  .shell iframe { border: 10px solid #111; border-radius: 54px; background: #000; flex: none }
  .panel { display: grid; gap: 16px; width: 250px; padding: 18px; border-radius: 20px; background: #fff; color: #1c1917 }
  .panel section { display: grid; gap: 6px }
  .panel h2 { margin: 0; font-size: 14px }
  .panel label { display: flex; gap: 8px; align-items: center; justify-content: space-between }
  .panel button { padding: 7px; border: 0; border-radius: 99px; background: #f4f4f5; font: inherit; cursor: pointer }
`;

/** A phone frame beside a panel. The app runs in an iframe, so its window is the phone's size. */
export function PreviewShell(): ReactElement {
  const [host, setHost] = useState<PreviewHost | null>(null);
  const [isLandscape, setIsLandscape] = useState(false);

  function handleLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const frameHost = currentTarget.contentWindow?.previewHost ?? null;
    frameHost?.system.display.subscribe(({ orientation }) =>
      setIsLandscape(orientation === "landscape"),
    );
    setHost(frameHost);
  }

  const size = isLandscape ? { width: PHONE.height, height: PHONE.width } : PHONE;
  return (
    <div className="shell">
      <style>{SHELL_CSS}</style>
      <iframe title="Fretwren" src="/?phone" onLoad={handleLoad} {...size} />
      {host && <ControlPanel host={host} />}
    </div>
  );
}
