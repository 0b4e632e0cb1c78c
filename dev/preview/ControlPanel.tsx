import { type ReactElement, useState } from "react";

import { createRange } from "@/lib/arrays";
import { CENTS_PER_SEMITONE, convertMidiToFrequency, DEFAULT_A4_HZ } from "@/lib/music/frequency";
import { formatNoteName } from "@/lib/music/notes";
import { MAX_FRET } from "@/lib/music/positions";
import { MAX_OPEN_NOTE, MIN_OPEN_NOTE } from "@/lib/music/tunings";

import type { PreviewHost } from "./PreviewHost";

const PLAYABLE_NOTES = createRange(MIN_OPEN_NOTE, MAX_OPEN_NOTE + MAX_FRET);

/** Returns the conditions that the panel can switch on and off, by label. */
function listConditions(host: PreviewHost): Record<string, (isOn: boolean) => void> {
  const { storage, pitchInput, audioOutput, system } = host;
  return {
    "App in the background": (isOn) => system.status.setState({ isForeground: !isOn }),
    "Screen reader on": (isOn) => system.status.setState({ isScreenReaderEnabled: isOn }),
    "Microphone denied": (isOn) => {
      // A player changes the permission in the system settings, and then returns to the app.
      pitchInput.permission = isOn ? "denied" : "granted";
      system.status.setState({ isForeground: false });
      setTimeout(() => system.status.setState({ isForeground: true }), 100);
    },
    "Microphone unavailable": (isOn) =>
      Object.assign(pitchInput, { isFailing: isOn, isStalled: isOn }),
    "Sound fails": (isOn) => Object.assign(audioOutput, { isFailing: isOn }),
    "Storage writes fail": (isOn) =>
      Object.assign(storage, { remainingWriteCount: isOn ? 0 : Infinity }),
    "Sessions cannot be read": (isOn) => host.setReadsFailing(isOn),
  };
}

export function ControlPanel({ host }: { host: PreviewHost }): ReactElement {
  const [midi, setMidi] = useState(45);
  const [cents, setCents] = useState(0);
  const frequencyHz = convertMidiToFrequency(midi + cents / CENTS_PER_SEMITONE, DEFAULT_A4_HZ);
  return (
    <div className="panel">
      <section>
        <h2>Data</h2>
        <button onClick={() => host.restart()}>Restart the app</button>
        <button onClick={() => host.loadSample({ sessionCount: 36 })}>Load sample history</button>
        <button onClick={() => host.loadSample({})}>Erase everything</button>
        <button onClick={() => host.corruptSettings()}>Corrupt the settings</button>
      </section>
      <section>
        <h2>Guitar</h2>
        <label>
          Note
          <select value={midi} onChange={(event) => setMidi(Number(event.target.value))}>
            {PLAYABLE_NOTES.map((note) => (
              <option key={note} value={note}>
                {formatNoteName(note, "sharp")}
              </option>
            ))}
          </select>
        </label>
        <label>
          {cents} cents
          <input
            type="range"
            min={-100}
            max={100}
            value={cents}
            onChange={(event) => setCents(Number(event.target.value))}
          />
        </label>
        <button onClick={() => host.pitchInput.playPluck(frequencyHz)}>
          Pluck {frequencyHz.toFixed(1)} Hz
        </button>
      </section>
      <section>
        <h2>Simulate</h2>
        {Object.entries(listConditions(host)).map(([label, setCondition]) => (
          <label key={label}>
            {label}
            <input type="checkbox" onChange={(event) => setCondition(event.target.checked)} />
          </label>
        ))}
      </section>
    </div>
  );
}
