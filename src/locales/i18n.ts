import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import common from "./en/common.json";
import home from "./en/home.json";
import learning from "./en/learning.json";
import progress from "./en/progress.json";
import quiz from "./en/quiz.json";
import tools from "./en/tools.json";
import tunings from "./en/tunings.json";

const translation = { ...common, ...home, ...learning, ...progress, ...quiz, ...tools, ...tunings };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
