import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AnswerMethodChoice } from "@/hooks/useAnswerMethod";
import { useAppContext } from "@/hooks/useAppContext";
import { ANSWER_METHODS } from "@/lib/quiz/types";
import { spacing } from "@/themes/theme";

import { TextButton } from "./ui/Button";
import { MicOffIcon } from "./ui/icons";
import { Notice } from "./ui/Notice";
import { SegmentedRow } from "./ui/SettingRow";

export function AnswerMethodRow({
  answerMethod,
  isPlayAlongDenied,
  selectAnswerMethod,
}: AnswerMethodChoice): ReactElement {
  const { t } = useTranslation();
  const { system } = useAppContext();
  return (
    <View>
      <SegmentedRow
        label={t("setup.answerBy")}
        values={ANSWER_METHODS}
        value={answerMethod}
        getLabel={(method) => t(`common.answerMethod.${method}`)}
        onChange={selectAnswerMethod}
        disabledValue={isPlayAlongDenied ? "play" : undefined}
      />
      {isPlayAlongDenied && (
        <View style={styles.notice}>
          <Notice icon={MicOffIcon} message={t("microphone.denied.message")}>
            <TextButton label={t("microphone.denied.action")} onPress={system.openAppSettings} />
          </Notice>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
