import { BUILT_IN_TUNINGS } from "@/lib/music/tunings";
import { openStore } from "@test/storeFixture";

import { getActiveTuning } from "../preferences/preferences";

const DROP_A = { name: "Drop A", openNotes: [64, 59, 55, 50, 45, 40, 33] };

function getActiveName({ state }) {
  return getActiveTuning(state.getState()).name;
}

test("a string count returns to the tuning last used with it", async () => {
  const { preferences } = await openStore();
  preferences.activateTuning(BUILT_IN_TUNINGS[1]);
  preferences.activateStringCount(8);
  preferences.activateStringCount(6);
  expect(getActiveName(preferences)).toBe("6-string Drop D");
});

test("a string count returns to Standard when its last tuning has another count now", async () => {
  const { preferences } = await openStore();
  const tuning = preferences.createTuning(DROP_A);
  preferences.activateTuning(tuning);
  preferences.updateTuning(tuning, { ...DROP_A, openNotes: DROP_A.openNotes.slice(0, 6) });
  preferences.activateStringCount(7);
  expect(getActiveName(preferences)).toBe("7-string Standard");
});

test("deleting an inactive tuning keeps the active one", async () => {
  const { preferences } = await openStore();
  preferences.deleteTuning(preferences.createTuning(DROP_A).id);
  expect(getActiveName(preferences)).toBe("6-string Standard");
});

test("tunings created in the same millisecond get distinct ids", async () => {
  const { preferences } = await openStore();
  expect(preferences.createTuning(DROP_A).id).not.toBe(
    preferences.createTuning({ ...DROP_A, name: "Other" }).id,
  );
});

test("a re-entrant tuning keeps its string order across a restart", async () => {
  const store = await openStore();
  store.preferences.createTuning({ name: "Nashville", openNotes: [64, 59, 67, 62, 57, 52] });
  expect((await store.reopen()).preferences.state.getState().tunings[0].openNotes).toEqual([
    64, 59, 67, 62, 57, 52,
  ]);
});
