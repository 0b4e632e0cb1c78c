import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StorageNotice } from "@/components/StorageNotice";
import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/Card";
import { SegmentedRow, SettingRow, SwitchRow } from "@/components/ui/SettingRow";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { useAppContext } from "@/hooks/useAppContext";
import { usePreferences } from "@/hooks/usePreferences";
import { MAX_A4_HZ, MIN_A4_HZ } from "@/lib/music/frequency";
import { NOTE_NAMINGS } from "@/lib/music/notes";
import { APPEARANCES } from "@/store/preferences/preferences";

import { ResetProgressButton } from "./ResetProgressButton";

export function SettingsSheet(props: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { preferences, system } = useAppContext();
  const settings = usePreferences((state) => state.settings);
  return (
    <Sheet title={t("settings.title")} {...props}>
      <StorageNotice />
      <ListCard>
        <SegmentedRow
          label={t("settings.noteNaming")}
          values={NOTE_NAMINGS}
          value={settings.noteNaming}
          getLabel={(naming) => t(`settings.noteNamings.${naming}`)}
          onChange={(noteNaming) => preferences.updateSettings({ noteNaming })}
        />
        <SettingRow label={t("settings.a4")}>
          <Stepper
            label={t("settings.a4")}
            value={settings.a4Hz}
            valueText={t("settings.a4Value", { a4Hz: settings.a4Hz })}
            minimum={MIN_A4_HZ}
            maximum={MAX_A4_HZ}
            onChange={(a4Hz) => preferences.updateSettings({ a4Hz })}
          />
        </SettingRow>
        <SwitchRow
          label={t("settings.leftHanded")}
          value={settings.leftHanded}
          onChange={(leftHanded) => preferences.updateSettings({ leftHanded })}
        />
      </ListCard>
      <ListCard>
        <SegmentedRow
          label={t("settings.appearance")}
          values={APPEARANCES}
          value={settings.appearance}
          getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
          onChange={(appearance) => preferences.updateSettings({ appearance })}
        />
        <SwitchRow
          label={t("settings.haptics")}
          value={settings.haptics}
          onChange={(haptics) => preferences.updateSettings({ haptics })}
        />
      </ListCard>
      <ResetProgressButton />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t("settings.about", { version: system.appVersion })}
      </AppText>
    </Sheet>
  );
}
