import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { LayersIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useNoteNames } from "@/hooks/useNoteNames";
import type { StringCount } from "@/lib/music/tunings";
import { listTuningTemplates } from "@/lib/music/tuningTemplates";

interface TemplatePickerProps {
  stringCount: StringCount;
  onSelect: (name: string, openNotes: number[]) => void;
}

export function TemplatePicker({ stringCount, onSelect }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatOpenNotes } = useNoteNames();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconBadge glyph={LayersIcon} color="indigo" />}
          title={t("editor.template")}
          subtitle={t("editor.templateExamples")}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
        />
      </ListCard>
      <Sheet isVisible={isOpen} title={t("editor.template")} onClose={() => setIsOpen(false)}>
        <ListCard>
          {listTuningTemplates(stringCount).map(({ id, openNotes }) => (
            <ListRow
              key={id}
              title={t(`editor.templates.${id}`)}
              subtitle={formatOpenNotes(openNotes)}
              onPress={() => {
                onSelect(t(`editor.templates.${id}`), openNotes);
                setIsOpen(false);
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
