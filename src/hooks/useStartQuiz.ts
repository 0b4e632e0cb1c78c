import { StackActions, useNavigation } from "@react-navigation/native";

import type { SessionOptions } from "@/lib/quiz/session";

import { useAppContext } from "./useAppContext";

/** Returns a function that opens a session and replaces the current screen with its quiz. */
export function useStartQuiz(): (options: SessionOptions) => void {
  const { history } = useAppContext();
  const navigation = useNavigation();
  return (options) => {
    // The second tap of a double tap arrives after the screen lost focus.
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.replace("Quiz", { session: history.startSession(options) }));
  };
}
