import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { type Colors, type ColorScheme, palettes } from "./theme";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
  return palettes[useContext(ColorSchemeContext)];
}

/** Builds a style sheet per colour scheme once, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(createStyles(palettes.light)),
    dark: StyleSheet.create(createStyles(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(ColorSchemeContext)];
  };
}
