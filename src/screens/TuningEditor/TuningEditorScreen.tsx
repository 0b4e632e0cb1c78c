import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { StringCountPicker } from "@/components/StringCountPicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { TrashIcon } from "@/components/ui/icons";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useAppContext } from "@/hooks/useAppContext";
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation";
import { useHaptics } from "@/hooks/useSystem";
import { MAX_TUNING_NAME_LENGTH } from "@/lib/music/tuningRules";
import type { ScreenProps } from "@/navigation/routes";
import { findTuning } from "@/store/preferences/preferences";

import { NameField } from "./NameField";
import { OpenNoteList } from "./OpenNoteList";
import { TemplatePicker } from "./TemplatePicker";
import { useTuningForm } from "./useTuningForm";

export function TuningEditorScreen({
  route,
  navigation,
}: ScreenProps<"TuningEditor">): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useAppContext();
  const playHaptic = useHaptics();
  // Read once, so that the screen keeps its content while it closes after a deletion.
  const [edited] = useState(
    () => route.params && findTuning(preferences.state.getState(), route.params.tuningId),
  );
  const form = useTuningForm(edited);
  const [step, setStep] = useState<"editing" | "rejected" | "deleting" | "done">("editing");
  const leave = useLeaveConfirmation(form.isDirty && step !== "done");

  // Leaves in an effect, after the render that lifts the leave confirmation.
  useEffect(() => {
    if (step === "done") navigation.goBack();
  }, [step, navigation]);

  function handleSave(): void {
    if (step === "done") return;
    if (!form.isValid) {
      playHaptic("error");
      setStep("rejected");
      return;
    }
    if (edited) preferences.updateTuning(edited, form);
    else preferences.activateTuning(preferences.createTuning(form));
    setStep("done");
  }

  const visibleNameError =
    step === "done" || (form.nameError === "empty" && step !== "rejected") ? null : form.nameError;
  const deleteButton = edited && (
    <IconButton icon={TrashIcon} label={t("editor.delete")} onPress={() => setStep("deleting")} />
  );
  return (
    <Screen
      header={
        <Header
          title={t(edited ? "editor.editTitle" : "editor.createTitle")}
          trailing={deleteButton}
        />
      }
    >
      <ScreenBody hasFooter>
        <NameField
          value={form.name}
          error={
            visibleNameError &&
            t(`editor.nameError.${visibleNameError}`, { maxLength: MAX_TUNING_NAME_LENGTH })
          }
          onChange={form.setName}
        />
        <TemplatePicker stringCount={form.stringCount} onSelect={form.applyTemplate} />
        <Section title={t("setup.strings")}>
          <StringCountPicker value={form.stringCount} onChange={form.setStringCount} />
          <OpenNoteList openNotes={form.openNotes} onChange={form.setOpenNote} />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        {step === "rejected" && !form.isValid && (
          <AppText variant="caption" color="error" isCentered>
            {t(form.nameError ? "editor.fixName" : "editor.fixNotes")}
          </AppText>
        )}
        <Button
          label={t(edited ? "editor.save" : "editor.saveAndUse")}
          hasHaptic={form.isValid}
          onPress={handleSave}
        />
      </ScreenFooter>
      <ConfirmSheet
        isVisible={leave.isPending}
        title={t("editor.discardTitle")}
        message={t("editor.discardMessage")}
        confirmLabel={t("editor.discardConfirm")}
        cancelLabel={t("editor.discardCancel")}
        onConfirm={leave.confirm}
        onCancel={leave.cancel}
      />
      {edited && (
        <ConfirmSheet
          isVisible={step === "deleting"}
          title={t("editor.deleteTitle")}
          message={t("editor.deleteMessage", { name: edited.name })}
          confirmLabel={t("editor.deleteConfirm")}
          onConfirm={() => {
            preferences.deleteTuning(edited.id);
            setStep("done");
          }}
          onCancel={() => setStep("editing")}
        />
      )}
    </Screen>
  );
}
