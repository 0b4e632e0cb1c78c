import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Icon } from "@/components/ui/Icon";
import { CircleCheckIcon, TrashIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { useAppContext } from "@/hooks/useAppContext";
import { useAnnouncement } from "@/hooks/useSystem";

export function ResetProgressButton(): ReactElement {
  const { t } = useTranslation();
  const { history } = useAppContext();
  const [step, setStep] = useState<"idle" | "confirming" | "done">("idle");
  const isDone = step === "done";
  useAnnouncement(isDone ? t("settings.resetDone") : null);
  return (
    <>
      <ListCard>
        <ListRow
          title={t(isDone ? "settings.resetDone" : "settings.reset")}
          trailing={
            <Icon
              glyph={isDone ? CircleCheckIcon : TrashIcon}
              color={isDone ? "success" : "error"}
            />
          }
          onPress={isDone ? undefined : () => setStep("confirming")}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={step === "confirming"}
        title={t("settings.resetTitle")}
        message={t("settings.resetMessage")}
        confirmLabel={t("settings.resetConfirm")}
        onConfirm={() => {
          history.resetProgress();
          setStep("done");
        }}
        onCancel={() => setStep("idle")}
      />
    </>
  );
}
