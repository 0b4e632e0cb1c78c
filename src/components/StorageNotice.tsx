import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAppContext } from "@/hooks/useAppContext";

import { TextButton } from "./ui/Button";
import { ConfirmSheet } from "./ui/ConfirmSheet";
import { Notice } from "./ui/Notice";

/** Reports data that could not be read or saved. Renders nothing while storage is healthy. */
export function StorageNotice(): ReactElement {
  const { t } = useTranslation();
  const { repository } = useAppContext();
  const hasWriteFailure = useStore(repository.status, (status) => status.hasWriteFailure);
  const hasInvalidValue = useStore(repository.status, (status) => status.hasInvalidValue);
  const isLocked = useStore(repository.status, (status) => status.lockedCollections.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {hasWriteFailure && (
        <Notice message={t("storage.writeFailure")}>
          <TextButton label={t("common.tryAgain")} onPress={() => void repository.flush()} />
        </Notice>
      )}
      {hasInvalidValue && (
        <Notice message={t("storage.invalidValue")}>
          <TextButton
            label={t("storage.dismiss")}
            onPress={() => repository.status.setState({ hasInvalidValue: false })}
          />
        </Notice>
      )}
      {isLocked && (
        <Notice message={t("storage.locked")}>
          <TextButton label={t("storage.replace")} onPress={() => setIsConfirming(true)} />
          <ConfirmSheet
            isVisible={isConfirming}
            title={t("storage.replaceTitle")}
            message={t("storage.replaceMessage")}
            confirmLabel={t("storage.replaceConfirm")}
            onConfirm={() => repository.unlockAll()}
            onCancel={() => setIsConfirming(false)}
          />
        </Notice>
      )}
    </>
  );
}
