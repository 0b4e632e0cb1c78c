import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { Header } from "@/components/ui/Header";
import { IconBadge } from "@/components/ui/Icon";
import { CalendarCheckIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useLessonPath } from "@/hooks/useLessonPath";
import { useActiveTuning, useSetting } from "@/hooks/usePreferences";
import { useStartQuiz } from "@/hooks/useStartQuiz";
import { LESSON_SECTIONS } from "@/lib/learning/lessonTypes";
import { createReviewSetup } from "@/lib/learning/review";

import { LessonCard } from "./LessonCard";

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  const tuning = useActiveTuning();
  const startQuiz = useStartQuiz();
  const { entries, recommended, dueCount, masteryState } = useLessonPath();
  // Reviews are tapped: playing a marked position, or a shared pitch, cannot renew mastery.
  const reviewSetup = createReviewSetup(masteryState, useSetting("lessonMode"), "tap");
  return (
    <Screen header={<Header title={t("learn.title")} subtitle={tuning.name} />}>
      <ScreenBody>
        <Section title={t("learn.upNext")}>
          {reviewSetup && (
            <ListCard>
              <ListRow
                leading={<IconBadge glyph={CalendarCheckIcon} color="orange" />}
                title={t("learn.review")}
                subtitle={t("learn.reviewDetail", { count: dueCount })}
                onPress={() => startQuiz({ tuning, setup: reviewSetup, lessonId: null })}
              />
            </ListCard>
          )}
          <LessonCard entry={recommended} isRecommended />
        </Section>
        {LESSON_SECTIONS.map((section) => (
          <Section key={section} title={t(`learn.sections.${section}`)}>
            {entries
              .filter(({ lesson }) => lesson.section === section)
              .map((entry) => (
                <LessonCard key={entry.lesson.id} entry={entry} />
              ))}
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
