import { renderPluck } from "@/lib/audio/pluck";
import { FakeAudioOutput } from "@test/FakeAudioOutput";

import { createNotePlayer } from "../notePlayer";

function createFixture() {
  const output = new FakeAudioOutput();
  return { output, player: createNotePlayer(output) };
}

beforeEach(() => jest.useFakeTimers());

test("a note plays the pluck for its frequency", async () => {
  const { output, player } = createFixture();

  void player.play(110);
  await jest.runAllTimersAsync();

  expect(output.playbacks.map(({ audio }) => audio)).toEqual([renderPluck(110)]);
});

test("a note that plays to its end is finished and released", async () => {
  const { output, player } = createFixture();

  const result = player.play(110);
  await jest.runAllTimersAsync();

  expect(await result).toBe("finished");
  expect(output.loadedSounds.size).toBe(0);
});

test("a new note cancels the previous one", async () => {
  const { output, player } = createFixture();
  const firstResult = player.play(110);
  await jest.advanceTimersByTimeAsync(100);

  const secondResult = player.play(220);
  await jest.runAllTimersAsync();

  expect([await firstResult, await secondResult]).toEqual(["cancelled", "finished"]);
  expect(output.maxPlayingCount).toBe(1);
});

test("a note stopped while loading never sounds", async () => {
  const { output, player } = createFixture();
  output.loadDelayMs = 50;
  void player.play(110);

  player.stop();
  await jest.runAllTimersAsync();

  expect(output.playbacks).toHaveLength(0);
  expect(output.loadedSounds.size).toBe(0);
});

test("a note that cannot load fails", async () => {
  const { output, player } = createFixture();
  output.isFailing = true;

  expect(await player.play(110)).toBe("failed");
});

test("a player error during a note fails it", async () => {
  const { output, player } = createFixture();
  const result = player.play(110);
  await jest.advanceTimersByTimeAsync(100);

  output.interrupt("failed");

  expect(await result).toBe("failed");
});
