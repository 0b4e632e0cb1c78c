import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TouchableCard } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { IconBadge, type IconGlyph } from "@/components/ui/Icon";
import {
  ChartNoAxesColumnIcon,
  CompassIcon,
  GaugeIcon,
  GraduationCapIcon,
  GuitarIcon,
  MetronomeIcon,
} from "@/components/ui/icons";
import { Column } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import type { LessonPath } from "@/hooks/useLessonPath";
import { usePreferences, useSetting } from "@/hooks/usePreferences";
import { type ColorName, spacing } from "@/themes/theme";

export function DestinationTiles({
  lessonPath,
  sessionCount,
}: {
  lessonPath: LessonPath;
  sessionCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { recommended, dueCount } = lessonPath;
  const a4Hz = useSetting("a4Hz");
  const bpm = usePreferences(({ metronome }) => metronome.bpm);
  const customCount = usePreferences(({ tunings }) => tunings.length);
  const learnDetail =
    dueCount > 0
      ? t("learn.dueCount", { dueCount })
      : t("learn.lessonNumber", { number: recommended.number });
  return (
    <Grid columnCount={isLargeText ? 1 : 2} gap={10}>
      <Tile
        route="Learn"
        icon={GraduationCapIcon}
        color="accent"
        title={t("learn.title")}
        detail={learnDetail}
      />
      <Tile
        route="Explore"
        icon={CompassIcon}
        color="indigo"
        title={t("explore.title")}
        detail={t("home.exploreDetail")}
      />
      <Tile
        route="Tuner"
        icon={GaugeIcon}
        color="success"
        title={t("tuner.title")}
        detail={t("tuner.reference", { a4Hz })}
      />
      <Tile
        route="Metronome"
        icon={MetronomeIcon}
        color="orange"
        title={t("metronome.title")}
        detail={t("home.metronomeDetail", { bpm })}
      />
      <Tile
        route="Progress"
        icon={ChartNoAxesColumnIcon}
        color="blue"
        title={t("progress.title")}
        detail={t("home.progressDetail", { count: sessionCount })}
      />
      <Tile
        route="Tunings"
        icon={GuitarIcon}
        color="error"
        title={t("tunings.title")}
        detail={t("home.tuningsDetail", { count: customCount })}
      />
    </Grid>
  );
}

interface TileProps {
  route: "Learn" | "Explore" | "Tuner" | "Metronome" | "Progress" | "Tunings";
  icon: IconGlyph;
  color: ColorName;
  title: string;
  detail: string;
}

function Tile({ route, icon, color, title, detail }: TileProps): ReactElement {
  const navigation = useNavigation();
  const { isNarrow, heightClass } = useLayout();
  return (
    <TouchableCard
      label={`${title}, ${detail}`}
      onPress={() => navigation.navigate(route)}
      style={[
        styles.tile,
        isNarrow && styles.narrowTile,
        heightClass === "tall" && styles.tallTile,
      ]}
    >
      <IconBadge glyph={icon} color={color} size={isNarrow ? 32 : 44} />
      <Column isFlexible>
        <AppText variant={isNarrow ? "captionBold" : "label"}>{title}</AppText>
        <AppText variant={isNarrow ? "micro" : "caption"} color="secondaryText">
          {detail}
        </AppText>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  tallTile: { minHeight: 140, gap: spacing.lg, paddingLeft: spacing.xl },
  narrowTile: { gap: spacing.sm, paddingLeft: 10 },
});
