import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { radius, shadows, spacing } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

export function CardHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Puts a divider between each two of `children`. */
function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows that bring their own vertical padding. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().list}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderCurve: "continuous",
    boxShadow: shadows.card,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  list: { paddingVertical: spacing.xxs },
  divider: { height: 1, backgroundColor: colors.border },
}));
