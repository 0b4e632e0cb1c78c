import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { NoteLabel } from "@/components/NoteLabel";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { MusicIcon, XIcon } from "@/components/ui/icons";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Column } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import { useKeepAwake } from "@/hooks/useSystem";
import { HOLD_MS } from "@/lib/quiz/playAlong";
import type { Question } from "@/lib/quiz/types";

import type { PlayAlongStore } from "./usePlayAlong";

const RING_SIZES = { short: 104, regular: 172, tall: 240 };

interface PlayAlongReadoutProps {
  store: PlayAlongStore;
  feedback: Question | undefined;
  /** Replaces the hint during feedback. */
  children?: ReactNode;
}

/** The detected note inside a ring that fills while a right note is held. */
export function PlayAlongReadout({
  store,
  feedback,
  children,
}: PlayAlongReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { heightClass } = useLayout();
  useKeepAwake();
  const midi = useStore(store, ({ note }) => note?.midi);
  const verdict = useStore(store, ({ note }) => note?.verdict ?? "silent");
  const holdFraction = useStore(store, ({ note }) =>
    note?.verdict === "match" ? Math.min(note.heldMs / HOLD_MS, 1) : 0,
  );
  const hint = holdFraction === 1 ? "found" : verdict;
  const isOutOfTune = verdict === "flat" || verdict === "sharp";
  const isWrong = feedback?.correct === false;
  const size = RING_SIZES[heightClass];
  return (
    <Column gap="xs" isCentered>
      <ProgressRing
        fraction={feedback ? 1 : holdFraction}
        size={size}
        color={isWrong ? "error" : "success"}
        durationMs={100}
      >
        {isWrong || midi === undefined ? (
          <Icon
            glyph={isWrong ? XIcon : MusicIcon}
            color={isWrong ? "error" : "secondaryText"}
            size={size / 4}
          />
        ) : (
          <NoteLabel
            note={midi}
            hasOctave
            variant={heightClass === "short" ? "largeTitle" : "score"}
          />
        )}
      </ProgressRing>
      <Column isCentered style={styles.hint}>
        {feedback ? (
          children
        ) : (
          <AppText color={isOutOfTune ? "warning" : "secondaryText"} isCentered>
            {t(`quiz.playHint.${hint}`)}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ hint: { minHeight: 30 } });
