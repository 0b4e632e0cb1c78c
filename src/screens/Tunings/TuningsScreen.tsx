import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StorageNotice } from "@/components/StorageNotice";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Header } from "@/components/ui/Header";
import { IconBadge } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { GuitarIcon, PencilIcon, PlusIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { RadioRow } from "@/components/ui/RadioRow";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Column, Row } from "@/components/ui/Stack";
import { useAppContext } from "@/hooks/useAppContext";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useActiveTuning, usePreferences } from "@/hooks/usePreferences";
import { BUILT_IN_TUNINGS, type Tuning } from "@/lib/music/tunings";
import type { ScreenProps } from "@/navigation/routes";

export function TuningsScreen({ navigation }: ScreenProps<"Tunings">): ReactElement {
  const { t } = useTranslation();
  const customTunings = usePreferences(({ tunings }) => tunings);
  return (
    <Screen header={<Header title={t("tunings.title")} />}>
      <ScreenBody hasFooter>
        <StorageNotice />
        <Section title={t("tunings.builtIn")}>
          <ListCard>
            {BUILT_IN_TUNINGS.map((tuning) => (
              <TuningRow key={tuning.id} tuning={tuning} />
            ))}
          </ListCard>
        </Section>
        <Section title={t("tunings.custom")}>
          <ListCard>
            {customTunings.length === 0 && (
              <ListRow
                leading={<IconBadge glyph={GuitarIcon} color="error" />}
                title={t("tunings.emptyTitle")}
                subtitle={t("tunings.emptyMessage")}
              />
            )}
            {customTunings.map((tuning) => (
              <Row key={tuning.id}>
                <Column isFlexible>
                  <TuningRow tuning={tuning} />
                </Column>
                <IconButton
                  icon={PencilIcon}
                  label={t("tunings.edit", { name: tuning.name })}
                  onPress={() => navigation.navigate("TuningEditor", { tuningId: tuning.id })}
                />
              </Row>
            ))}
          </ListCard>
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon={PlusIcon}
          label={t("tunings.create")}
          onPress={() => navigation.navigate("TuningEditor")}
        />
      </ScreenFooter>
    </Screen>
  );
}

function TuningRow({ tuning }: { tuning: Tuning }): ReactElement {
  const { preferences } = useAppContext();
  const { formatOpenNotes } = useNoteNames();
  const isActive = useActiveTuning().id === tuning.id;
  return (
    <RadioRow
      title={tuning.name}
      subtitle={formatOpenNotes(tuning.openNotes)}
      isSelected={isActive}
      onPress={() => preferences.activateTuning(tuning)}
    />
  );
}
