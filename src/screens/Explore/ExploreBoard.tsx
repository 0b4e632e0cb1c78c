import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { type FitOptions, fitScrollingGeometry } from "@/components/Fretboard/fitGeometry";
import { Fretboard } from "@/components/Fretboard/Fretboard";
import type { Geometry } from "@/components/Fretboard/geometry";
import type { MarkerSpec } from "@/components/Fretboard/Marker";
import { useGeometry } from "@/components/Fretboard/useGeometry";
import { VolumeXIcon } from "@/components/ui/icons";
import { Notice } from "@/components/ui/Notice";
import { useLayout } from "@/hooks/useLayout";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNotePlayer } from "@/hooks/useNotePlayer";
import { useActiveTuning } from "@/hooks/usePreferences";
import {
  getMidiAt,
  getPitchClassAt,
  getPositionKey,
  listBoardPositions,
  MAX_FRET,
  type Position,
} from "@/lib/music/positions";

export const LABEL_MODES = ["notes", "degrees"] as const;
export type LabelMode = (typeof LABEL_MODES)[number];

/** The height of the controls that share the screen with the board. */
const RESERVED_HEIGHT = { portrait: 476, landscape: 78 };
const MIN_LANDSCAPE_STRING_SPACING = 27;

/** Every string stays on screen in landscape, even if that makes the cells shorter than 40 pt. */
function fitLandscapeGeometry(options: FitOptions): Geometry {
  return fitScrollingGeometry(options, MIN_LANDSCAPE_STRING_SPACING);
}

interface ExploreBoardProps {
  root: number;
  /** The degree of each pitch class to show. */
  degrees: ReadonlyMap<number, string>;
  labelMode: LabelMode;
  isLandscape: boolean;
}

/** Frets 0 to 24 of the active tuning. Tapping a position plays it and shows its name meanwhile. */
export function ExploreBoard({
  root,
  degrees,
  labelMode,
  isLandscape,
}: ExploreBoardProps): ReactElement {
  const { t } = useTranslation();
  const { stringCount, openNotes } = useActiveTuning();
  const { formatPitchClass, formatNote } = useNoteNames();
  const { contentWidth, fullWidth, safeHeight } = useLayout();
  const { playNote, isPlaying, hasFailed } = useNotePlayer();
  const [lastPlayedKey, setLastPlayedKey] = useState<number | null>(null);

  const width = isLandscape ? fullWidth : contentWidth;
  const height = safeHeight - RESERVED_HEIGHT[isLandscape ? "landscape" : "portrait"];
  const geometry = useGeometry(isLandscape ? fitLandscapeGeometry : fitScrollingGeometry, {
    stringCount,
    fretFrom: 0,
    fretTo: MAX_FRET,
    width,
    height,
  });

  const playPosition = useCallback(
    (position: Position) => {
      setLastPlayedKey(getPositionKey(position));
      playNote(getMidiAt(openNotes, position));
    },
    [playNote, openNotes],
  );

  const markers = listBoardPositions(geometry).flatMap((position): MarkerSpec[] => {
    const pitchClass = getPitchClassAt(openNotes, position);
    const degree = degrees.get(pitchClass);
    if (isPlaying && getPositionKey(position) === lastPlayedKey)
      return [{ ...position, kind: "target", label: formatPitchClass(pitchClass) }];
    if (degree === undefined) return [];
    return [
      {
        ...position,
        kind: pitchClass === root ? "root" : "note",
        label: labelMode === "notes" ? formatPitchClass(pitchClass) : degree,
      },
    ];
  });

  function describePosition(position: Position): string {
    const note = formatNote(getMidiAt(openNotes, position));
    const degree = degrees.get(getPitchClassAt(openNotes, position));
    return degree === undefined ? note : t("explore.cellDegree", { note, degree });
  }

  return (
    <>
      <Fretboard
        geometry={geometry}
        availableLength={width}
        markers={markers}
        cells={{ onPress: playPosition, getDescription: describePosition }}
      />
      {hasFailed && <Notice icon={VolumeXIcon} message={t("common.soundUnavailable")} />}
    </>
  );
}
