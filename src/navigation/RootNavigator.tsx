import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useContext } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { ExploreScreen } from "@/screens/Explore/ExploreScreen";
import { HomeScreen } from "@/screens/Home/HomeScreen";
import { LearnScreen } from "@/screens/Learn/LearnScreen";
import { LessonScreen } from "@/screens/Lesson/LessonScreen";
import { MetronomeScreen } from "@/screens/Metronome/MetronomeScreen";
import { ProgressScreen } from "@/screens/Progress/ProgressScreen";
import { QuizScreen } from "@/screens/Quiz/QuizScreen";
import { QuizResultScreen } from "@/screens/QuizResult/QuizResultScreen";
import { QuizSetupScreen } from "@/screens/QuizSetup/QuizSetupScreen";
import { TunerScreen } from "@/screens/Tuner/TunerScreen";
import { TuningEditorScreen } from "@/screens/TuningEditor/TuningEditorScreen";
import { TuningsScreen } from "@/screens/Tunings/TuningsScreen";
import { ColorSchemeContext, useColors } from "@/themes/useTheme";

import type { RouteParameters } from "./routes";

const Stack = createNativeStackNavigator<RouteParameters>();

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const theme = useContext(ColorSchemeContext) === "dark" ? DarkTheme : DefaultTheme;
  const backgroundColor = useColors().page;
  const isReducedMotion = useReducedMotion();
  return (
    <NavigationContainer theme={theme} onReady={onReady}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor },
          animation: isReducedMotion ? "fade" : "default",
          // On iOS 26 the back gesture otherwise starts anywhere, and competes with sliders.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="QuizSetup" component={QuizSetupScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="QuizResult" component={QuizResultScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Tunings" component={TuningsScreen} />
        <Stack.Screen name="TuningEditor" component={TuningEditorScreen} />
        <Stack.Screen name="Tuner" component={TunerScreen} />
        <Stack.Screen name="Metronome" component={MetronomeScreen} />
        <Stack.Screen name="Learn" component={LearnScreen} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="Explore" component={ExploreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
