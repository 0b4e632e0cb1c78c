import { decodeWav, encodeWav } from "../wav";

const AUDIO = { samples: Int16Array.of(1, -2), sampleRateHz: 44_100 };

test("encodeWav writes a canonical mono 16-bit file", () => {
  expect(Buffer.from(encodeWav(AUDIO)).toString("hex")).toBe(
    "524946462800000057415645" +
      "666d7420100000000100010044ac00008858010002001000" +
      "64617461040000000100feff",
  );
});

test("decodeWav reads bytes that start at an odd offset in their buffer", () => {
  const bytes = Uint8Array.of(0, ...encodeWav(AUDIO)).subarray(1);

  expect(decodeWav(bytes)).toEqual(AUDIO);
});

test.each([0, 46])("decodeWav rejects a file truncated to %i bytes", (length) => {
  expect(() => decodeWav(encodeWav(AUDIO).subarray(0, length))).toThrow("mono 16-bit PCM");
});
