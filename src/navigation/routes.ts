import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Session } from "@/lib/quiz/types";

export type RouteParameters = {
  Home: undefined;
  QuizSetup: { pitchClasses: number[] } | undefined;
  Quiz: { session: Session };
  /** `isFromHistory` is set when the result is opened from Progress. */
  QuizResult: { session: Session; isFromHistory?: boolean };
  Progress: undefined;
  Tunings: undefined;
  TuningEditor: { tuningId: string } | undefined;
  Tuner: undefined;
  Metronome: undefined;
  Learn: undefined;
  Lesson: { lessonId: string };
  Explore: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
