import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { MIN_TOUCH_SIZE, radius } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { MinusIcon, PlusIcon } from "./icons";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

const REPEAT_INTERVAL_MS = 80;
const REPEAT_DELAY_MS = 400;

interface StepperProps {
  /** Names the value in the buttons' accessibility labels. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

/** Adds `step` to the value on a tap, and repeatedly while held. */
export function StepButton({
  step,
  size = MIN_TOUCH_SIZE,
  label,
  value,
  minimum,
  maximum,
  onChange,
}: StepperProps & { step: 1 | -1; size?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const isAtLimit = step < 0 ? value <= minimum : value >= maximum;

  const repeatStep = useEffectEvent(() => (isAtLimit ? setIsHeld(false) : onChange(value + step)));
  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <Touchable
      label={t(step < 0 ? "common.decrease" : "common.increase", { label })}
      disabled={isAtLimit}
      onPress={() => onChange(value + step)}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { width: size, height: size }]}
    >
      <Icon glyph={step < 0 ? MinusIcon : PlusIcon} />
    </Touchable>
  );
}

export function Stepper({
  valueText,
  ...props
}: StepperProps & { valueText?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xxs">
      <StepButton step={-1} {...props} />
      <AppText variant="headline" isCentered isNumeric style={styles.value}>
        {valueText ?? props.value}
      </AppText>
      <StepButton step={1} {...props} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
    alignItems: "center",
    justifyContent: "center",
  },
  value: { minWidth: 64 },
}));
