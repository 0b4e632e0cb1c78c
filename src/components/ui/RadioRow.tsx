import type { ReactElement } from "react";
import { View } from "react-native";

import { radius } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

import { Icon } from "./Icon";
import { CheckIcon } from "./icons";
import { ListRow } from "./ListRow";

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, isSelected && styles.selected]}>
      {isSelected && <Icon glyph={CheckIcon} color="inverseText" size={14} strokeWidth={3} />}
    </View>
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={indicator}
      trailing={null}
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.string,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
