import fc from "fast-check";

import { fitDisplayGeometry, fitTappableGeometry, getViewportLength } from "../fitGeometry";
import { getBoardLength, getBoardSize, getPoint } from "../geometry";

const PHONE = {
  stringCount: 8,
  fretFrom: 0,
  fretTo: 12,
  isLeftHanded: false,
  width: 358,
  height: 575,
};

test("string 1 is on top of a horizontal board", () => {
  const geometry = fitDisplayGeometry(PHONE);
  expect(getPoint(geometry, { string: 1, fret: 0 }).y).toBeLessThan(
    getPoint(geometry, { string: 2, fret: 0 }).y,
  );
});

test("the last string is on the left of a vertical board", () => {
  const geometry = fitTappableGeometry(PHONE);
  expect(getPoint(geometry, { string: 8, fret: 0 }).x).toBe(21);
});

test("8 strings by frets 0–12 fit a phone vertically without scrolling", () => {
  const geometry = fitTappableGeometry(PHONE);
  expect(geometry.orientation).toBe("vertical");
  expect(Math.round(getBoardLength(geometry))).toBeLessThanOrEqual(getViewportLength(PHONE.height));
});

test("a range that fits at 40 pt per fret stays horizontal", () => {
  expect(fitTappableGeometry({ ...PHONE, fretTo: 7 }).orientation).toBe("horizontal");
});

test("a one-fret display range gains neighbouring frets within 0–24", () => {
  expect(fitDisplayGeometry({ ...PHONE, fretFrom: 24, fretTo: 24 })).toMatchObject({
    fretFrom: 19,
    fretTo: 24,
  });
});

test("left-handed mirrors left and right in both orientations", () => {
  const positions = fc.record({
    string: fc.integer({ min: 1, max: 8 }),
    fret: fc.integer({ min: 0, max: 12 }),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(fitDisplayGeometry, fitTappableGeometry),
      positions,
      (fitGeometry, position) => {
        const geometry = fitGeometry(PHONE);
        const { x, y } = getPoint(geometry, position);
        expect(getPoint({ ...geometry, isLeftHanded: true }, position)).toEqual({
          x: getBoardSize(geometry).width - x,
          y,
        });
      },
    ),
  );
});
