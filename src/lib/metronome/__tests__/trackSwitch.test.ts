import { getDelayUntilSilenceMs, getSwitchPositionMs } from "../trackSwitch";

const CONFIG = { bpm: 120, beatsPerBar: 4, clicksPerBeat: 1, accentFirst: true };

test.each([
  ["during a click", 510, 25],
  ["between clicks", 700, 0],
  ["just before a click", 990, 45],
])("the delay until silence %s", (_name, positionMs, expectedMs) => {
  expect(getDelayUntilSilenceMs(CONFIG, positionMs)).toBe(expectedMs);
});

test("a position in a later bar maps into the first bar of the next track", () => {
  expect(getSwitchPositionMs(CONFIG, { ...CONFIG, bpm: 60 }, 20_750)).toBe(1500);
});

test("a track paused during a click by a late timer is continued after that click", () => {
  expect(getSwitchPositionMs(CONFIG, { ...CONFIG, bpm: 240 }, 504)).toBe(285);
});
