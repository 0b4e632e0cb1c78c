// Writes the font that supplies the sharp and flat signs, which Inter lacks.
import { writeFileSync } from "node:fs";

import { Font, Glyph, Path } from "opentype.js";

const OUTPUT_PATH = "assets/fonts/FretwrenAccidentals.otf";
// Inter's vertical metrics, so that an accidental never changes a line's height.
const METRICS = { unitsPerEm: 2048, ascender: 1984, descender: -494 };

/** Adds a counter-clockwise parallelogram whose right edge is `rise` units above its left edge. */
function addBar(path: Path, [x, y, width, height]: number[], rise = 0): void {
  path.moveTo(x, y);
  path.lineTo(x + width, y + rise);
  path.lineTo(x + width, y + rise + height);
  path.lineTo(x, y + height);
  path.close();
}

function createSharpGlyph(): Glyph {
  const path = new Path();
  addBar(path, [290, 130, 130, 1390]);
  addBar(path, [600, 210, 130, 1390]);
  addBar(path, [120, 420, 780, 210], 200);
  addBar(path, [120, 900, 780, 210], 200);
  return new Glyph({ name: "sharp", unicode: 0x266f, advanceWidth: 980, path });
}

function createFlatGlyph(): Glyph {
  const path = new Path();
  path.moveTo(150, 170);
  path.curveTo(480, 350, 840, 580, 840, 840);
  path.curveTo(840, 1080, 520, 1150, 290, 950);
  path.lineTo(290, 1620);
  path.lineTo(150, 1620);
  path.close();
  path.moveTo(290, 410);
  path.lineTo(290, 780);
  path.curveTo(420, 950, 620, 950, 620, 800);
  path.curveTo(620, 660, 450, 520, 290, 410);
  path.close();
  return new Glyph({ name: "flat", unicode: 0x266d, advanceWidth: 890, path });
}

const undefinedGlyph = new Glyph({ name: ".notdef", advanceWidth: 980, path: new Path() });
const font = new Font({
  familyName: "Fretwren Accidentals",
  styleName: "Regular",
  ...METRICS,
  glyphs: [undefinedGlyph, createFlatGlyph(), createSharpGlyph()],
});
writeFileSync(OUTPUT_PATH, Buffer.from(font.toArrayBuffer()));
