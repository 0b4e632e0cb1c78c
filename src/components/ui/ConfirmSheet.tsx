import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/themes/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <AppText color="secondaryText" style={styles.message}>
        {props.message}
      </AppText>
      <Button variant="destructive" label={props.confirmLabel} onPress={props.onConfirm} />
      <Button
        variant="secondary"
        label={props.cancelLabel ?? t("common.cancel")}
        onPress={props.onCancel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
