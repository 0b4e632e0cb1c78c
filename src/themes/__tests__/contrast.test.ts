import { palettes } from "../theme";

/** WCAG 2 relative luminance of a six-digit hexadecimal colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ["text", "secondaryText", "accent", "success", "error", "warning"],
    ["page", "card", "sheet"],
  ),
  ...listPairs(["text", "secondaryText", "success"], ["fill"]),
  ...listPairs(["inverseText"], ["text", "accent", "success", "error"]),
  ["text", "segment"],
];
const GRAPHIC_PAIRS = [
  ...listPairs(["string"], ["fretboard", "page", "card"]),
  ...listPairs(["accent", "success", "error", "warning"], ["fretboard"]),
  ...listPairs(["indigo", "blue", "orange"], ["card"]),
];

describe.each(Object.entries(palettes))("the %s palette", (_scheme, colors) => {
  test.each(TEXT_PAIRS)(
    "%s text on %s has a contrast of at least 4.5",
    (foreground, background) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(GRAPHIC_PAIRS)(
    "a %s graphic on %s has a contrast of at least 3",
    (foreground, background) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
