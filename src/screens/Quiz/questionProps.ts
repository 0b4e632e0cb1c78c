import type { QuizState } from "@/lib/quiz/quizMachine";
import type { QuizRun } from "@/store/quizRun";

export interface QuestionProps {
  run: QuizRun;
  quiz: QuizState;
  onAdvance: () => void;
}
