import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { StorageNotice } from "@/components/StorageNotice";
import { LargeHeader } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { SettingsIcon } from "@/components/ui/icons";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { useLessonPath } from "@/hooks/useLessonPath";
import { useSessionSummary } from "@/hooks/useSessionSummary";
import { SettingsSheet } from "@/screens/Settings/SettingsSheet";

import { DestinationTiles } from "./DestinationTiles";
import { GuitarCard } from "./GuitarCard";
import { PracticeCard } from "./PracticeCard";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [isSettingsVisible, setIsSettingsVisible] = useState(false);
  const lessonPath = useLessonPath();
  const summary = useSessionSummary("all");
  const settingsButton = (
    <IconButton
      icon={SettingsIcon}
      label={t("settings.title")}
      onPress={() => setIsSettingsVisible(true)}
    />
  );
  return (
    <Screen header={<LargeHeader title={t("home.title")} trailing={settingsButton} />}>
      <ScreenBody>
        <StorageNotice />
        <GuitarCard />
        <PracticeCard lessonPath={lessonPath} summary={summary} />
        <DestinationTiles lessonPath={lessonPath} sessionCount={summary.sessionCount} />
      </ScreenBody>
      <SettingsSheet isVisible={isSettingsVisible} onClose={() => setIsSettingsVisible(false)} />
    </Screen>
  );
}
