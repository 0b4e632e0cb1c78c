import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AnswerMethodRow } from "@/components/AnswerMethodRow";
import { ModePicker } from "@/components/ModePicker";
import { AppText } from "@/components/ui/AppText";
import { Button, TextButton } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { Header } from "@/components/ui/Header";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { SegmentedRow, SettingRow, SwitchRow } from "@/components/ui/SettingRow";
import { useAnswerMethod } from "@/hooks/useAnswerMethod";
import { useAppContext } from "@/hooks/useAppContext";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useActiveTuning, useSetting } from "@/hooks/usePreferences";
import { useStartQuiz } from "@/hooks/useStartQuiz";
import { useAnnouncement } from "@/hooks/useSystem";
import { listQuizPositions } from "@/lib/quiz/setup";
import { QUESTION_COUNTS, type QuizSetup } from "@/lib/quiz/types";
import type { ScreenProps } from "@/navigation/routes";

import { RegionCard } from "./RegionCard";

export function QuizSetupScreen({ route }: ScreenProps<"QuizSetup">): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useAppContext();
  const { formatPitchClass } = useNoteNames();
  const startQuiz = useStartQuiz();
  const tuning = useActiveTuning();
  const lastSetup = useSetting("lastSetup")[tuning.stringCount];
  // A remembered "Natural notes only" would hide some of the notes that the route asks for.
  const [setup, setSetup] = useState<QuizSetup>(
    route.params ? { ...lastSetup, ...route.params, naturalsOnly: false } : lastSetup,
  );

  function updateSetup(changes: Partial<QuizSetup>): void {
    setSetup((previous) => ({ ...previous, ...changes }));
  }

  const choice = useAnswerMethod(setup.answerMethod, (answerMethod) =>
    updateSetup({ answerMethod }),
  );
  const positions = listQuizPositions(setup, tuning.openNotes);
  const error =
    positions.length > 0
      ? null
      : t(setup.strings.length === 0 ? "setup.noStrings" : "setup.noPositions");
  useAnnouncement(error);

  function handleStart(): void {
    const usedSetup = { ...setup, answerMethod: choice.answerMethod };
    preferences.saveLastSetup(tuning.stringCount, usedSetup);
    startQuiz({ tuning, setup: usedSetup, lessonId: null });
  }

  return (
    <Screen header={<Header title={t("setup.title")} />}>
      <ScreenBody hasFooter>
        {setup.pitchClasses && (
          <ListCard>
            <SettingRow
              label={t("setup.noteLimit")}
              description={setup.pitchClasses.map(formatPitchClass).join("  ")}
            >
              <TextButton
                label={t("setup.removeLimit")}
                color="accent"
                onPress={() => updateSetup({ pitchClasses: null })}
              />
            </SettingRow>
          </ListCard>
        )}
        <Card>
          <ModePicker mode={setup.mode} onChange={(mode) => updateSetup({ mode })} />
        </Card>
        <ListCard>
          <SegmentedRow
            label={t("setup.questions")}
            values={QUESTION_COUNTS}
            value={setup.questionCount}
            getLabel={String}
            onChange={(questionCount) => updateSetup({ questionCount })}
          />
          <AnswerMethodRow {...choice} />
        </ListCard>
        <RegionCard region={setup} tuning={tuning} positions={positions} onChange={updateSetup} />
        <ListCard>
          <SwitchRow
            label={t("setup.naturalsOnly")}
            value={setup.naturalsOnly}
            onChange={(naturalsOnly) => updateSetup({ naturalsOnly })}
          />
          <SwitchRow
            label={t("setup.focusWeakSpots")}
            description={t("setup.focusWeakSpotsDescription")}
            value={setup.focusWeakSpots}
            onChange={(focusWeakSpots) => updateSetup({ focusWeakSpots })}
          />
        </ListCard>
      </ScreenBody>
      <ScreenFooter>
        <AppText variant="caption" color={error ? "error" : "secondaryText"} isCentered isNumeric>
          {error ?? t("setup.positionCount", { count: positions.length })}
        </AppText>
        <Button label={t("common.start")} disabled={error !== null} onPress={handleStart} />
      </ScreenFooter>
    </Screen>
  );
}
