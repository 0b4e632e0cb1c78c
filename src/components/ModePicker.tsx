import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QUIZ_MODES, type QuizMode } from "@/lib/quiz/types";

import { AppText } from "./ui/AppText";
import { SegmentedPicker } from "./ui/SegmentedPicker";
import { Column } from "./ui/Stack";

export function ModePicker({
  mode,
  onChange,
}: {
  mode: QuizMode;
  onChange: (mode: QuizMode) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SegmentedPicker
        values={QUIZ_MODES}
        value={mode}
        getLabel={(value) => t(`common.mode.${value}`)}
        onChange={onChange}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t(`setup.modeDescription.${mode}`)}
      </AppText>
    </Column>
  );
}
