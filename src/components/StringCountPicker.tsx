import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { STRING_COUNTS, type StringCount } from "@/lib/music/tunings";

import { SegmentedPicker } from "./ui/SegmentedPicker";

interface StringCountPickerProps {
  value: StringCount;
  onChange: (stringCount: StringCount) => void;
}

export function StringCountPicker(props: StringCountPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedPicker
      values={STRING_COUNTS}
      getLabel={(stringCount) => t("common.stringCount", { stringCount })}
      {...props}
    />
  );
}
