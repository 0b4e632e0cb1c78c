import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PitchClassPicker } from "@/components/PitchClassPicker";
import { Button } from "@/components/ui/Button";
import { Card, CardHeader, ListCard } from "@/components/ui/Card";
import { BackButton, Header } from "@/components/ui/Header";
import { IconBadge } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { LayersIcon, RotateCwSquareIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { SegmentedPicker } from "@/components/ui/SegmentedPicker";
import { Column, Row, Spacer } from "@/components/ui/Stack";
import { useAppContext } from "@/hooks/useAppContext";
import { useNoteNames } from "@/hooks/useNoteNames";
import { getPatternDegrees, type PatternId } from "@/lib/music/patterns";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/themes/theme";

import { ExploreBoard, LABEL_MODES, type LabelMode } from "./ExploreBoard";
import { PatternSheet } from "./PatternSheet";

const DEFAULT_ROOT = 9;

export function ExploreScreen({ navigation }: ScreenProps<"Explore">): ReactElement {
  const { t } = useTranslation();
  const { system } = useAppContext();
  const { formatPitchClass } = useNoteNames();
  const [root, setRoot] = useState(DEFAULT_ROOT);
  const [patternId, setPatternId] = useState<PatternId>("minorPentatonic");
  const [labelMode, setLabelMode] = useState<LabelMode>("notes");
  const [isLandscape, setIsLandscape] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isLandscape) return;
      system.lockOrientation("landscape");
      return () => system.lockOrientation("portrait");
    }, [system, isLandscape]),
  );

  const degrees = getPatternDegrees(patternId, root);
  const pitchClasses = [...degrees.keys()];
  const patternName = t(`explore.patterns.${patternId}`);
  const rotateButton = (
    <IconButton
      icon={RotateCwSquareIcon}
      label={t(isLandscape ? "explore.portrait" : "explore.landscape")}
      onPress={() => setIsLandscape(!isLandscape)}
    />
  );
  const labelPicker = (
    <SegmentedPicker
      values={LABEL_MODES}
      value={labelMode}
      getLabel={(mode) => t(`explore.labelModes.${mode}`)}
      onChange={setLabelMode}
    />
  );
  const rootPicker = (
    <Card>
      <CardHeader title={t("explore.root")} />
      <PitchClassPicker value={root} onChange={setRoot} />
    </Card>
  );
  const landscapeHeader = (
    <Row style={styles.landscapeHeader}>
      <BackButton />
      <Column isFlexible>{labelPicker}</Column>
      <Button
        variant="secondary"
        icon={LayersIcon}
        label={`${formatPitchClass(root)} · ${patternName}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.patternButton}
      />
      {rotateButton}
    </Row>
  );

  return (
    <Screen
      isFullWidth={isLandscape}
      header={
        isLandscape ? (
          landscapeHeader
        ) : (
          <Header title={t("explore.title")} trailing={rotateButton} />
        )
      }
    >
      <ScreenBody hasFooter={!isLandscape}>
        {!isLandscape && labelPicker}
        <Spacer gap="md">
          <ExploreBoard
            root={root}
            degrees={degrees}
            labelMode={labelMode}
            isLandscape={isLandscape}
          />
        </Spacer>
        {!isLandscape && (
          <>
            <ListCard>
              <ListRow
                leading={<IconBadge glyph={LayersIcon} color="indigo" />}
                title={patternName}
                subtitle={pitchClasses.map(formatPitchClass).join("  ")}
                onPress={() => setIsSheetVisible(true)}
              />
            </ListCard>
            {rootPicker}
          </>
        )}
      </ScreenBody>
      {!isLandscape && (
        <ScreenFooter>
          <Button
            label={t("explore.quiz")}
            onPress={() => navigation.navigate("QuizSetup", { pitchClasses })}
          />
        </ScreenFooter>
      )}
      <PatternSheet
        isVisible={isSheetVisible}
        patternId={patternId}
        onChange={setPatternId}
        onClose={() => setIsSheetVisible(false)}
      >
        {isLandscape && rootPicker}
      </PatternSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscapeHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  patternButton: { flex: 1.2, minHeight: 44, paddingVertical: 0 },
});
