import { useMemo } from "react";

import { useSetting } from "@/hooks/usePreferences";

import type { FitOptions } from "./fitGeometry";
import type { Geometry } from "./geometry";

/** Returns a geometry that follows the left-handed setting and keeps its identity between renders. */
export function useGeometry(
  fitGeometry: (options: FitOptions) => Geometry,
  { stringCount, fretFrom, fretTo, width, height }: Omit<FitOptions, "isLeftHanded">,
): Geometry {
  const isLeftHanded = useSetting("leftHanded");
  return useMemo(
    () => fitGeometry({ stringCount, fretFrom, fretTo, width, height, isLeftHanded }),
    [fitGeometry, stringCount, fretFrom, fretTo, width, height, isLeftHanded],
  );
}
