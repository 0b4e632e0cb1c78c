import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { clamp } from "@/lib/numbers";
import { formatForSpeech } from "@/locales/format";
import { type ColorName, fonts, type TextVariant, typography } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

const ACCIDENTAL_PATTERN = /([♯♭])/;
/** Text scales to 200%, but not beyond this size: larger text is readable as it is. */
const MAX_SCALED_FONT_SIZE = 42;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular figures, for a number that changes. */
  isNumeric?: boolean;
}

function renderAccidentals(child: ReactNode): ReactNode {
  if (typeof child !== "string" || !ACCIDENTAL_PATTERN.test(child)) return child;
  return child.split(ACCIDENTAL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.accidental}>
        {part}
      </Text>
    ),
  );
}

/** All text in the app. Sets ♯ and ♭ in the bundled accidental font, since Inter has neither. */
export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  isNumeric,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const hasAccidental = typeof children === "string" && ACCIDENTAL_PATTERN.test(children);
  const maxScale = clamp(MAX_SCALED_FONT_SIZE / typography[variant].fontSize, 1, 2);
  return (
    <Text
      aria-label={hasAccidental ? formatForSpeech(children) : undefined}
      maxFontSizeMultiplier={maxScale}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    >
      {Children.map(children, renderAccidentals)}
    </Text>
  );
}

const styles = StyleSheet.create({
  accidental: { fontFamily: fonts.accidentals },
  centered: { textAlign: "center" },
  numeric: { fontVariant: ["tabular-nums"] },
});
