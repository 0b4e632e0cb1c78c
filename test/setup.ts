import "react-native-gesture-handler/jestSetup";
import { setUpTests } from "react-native-reanimated";

setUpTests();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });
});

afterEach(() => {
  jest.clearAllTimers();
});
