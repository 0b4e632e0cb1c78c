import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { NoteLabel } from "@/components/NoteLabel";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { MusicIcon } from "@/components/ui/icons";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Column } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import { useKeepAwake } from "@/hooks/useSystem";
import { HOLD_MS } from "@/lib/quiz/playAlong";
import type { Question } from "@/lib/quiz/types";

import type { PlayAlongStore } from "./usePlayAlong";

interface PlayAlongReadoutProps {
  store: PlayAlongStore;
  feedback: Question | undefined;
}

/** The detected note inside a ring that fills while a right note is held. */
export function PlayAlongReadout({ store, feedback }: PlayAlongReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  useKeepAwake();
  const midi = useStore(store, ({ note }) => note?.midi);
  const verdict = useStore(store, ({ note }) => note?.verdict ?? "silent");
  const holdFraction = useStore(store, ({ note }) =>
    note?.verdict === "match" ? Math.min(note.heldMs / HOLD_MS, 1) : 0,
  );
  const hint = holdFraction === 1 ? "found" : verdict;
  const isOutOfTune = verdict === "flat" || verdict === "sharp";
  return (
    <Column gap="sm" isCentered>
      <ProgressRing
        fraction={feedback ? 1 : holdFraction}
        size={isShort ? 104 : 164}
        color={feedback?.correct === false ? "error" : "success"}
        durationMs={100}
      >
        {midi === undefined ? (
          <Icon glyph={MusicIcon} color="secondaryText" size={isShort ? 28 : 40} />
        ) : (
          <NoteLabel note={midi} hasOctave variant={isShort ? "largeTitle" : "score"} />
        )}
      </ProgressRing>
      <AppText color={isOutOfTune ? "warning" : "secondaryText"} isCentered>
        {feedback ? " " : t(`quiz.playHint.${hint}`)}
      </AppText>
    </Column>
  );
}
