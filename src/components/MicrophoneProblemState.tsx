import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MicrophoneProblem } from "@/hooks/useMicrophone";

import { Button } from "./ui/Button";
import { EmptyState } from "./ui/EmptyState";
import { MicIcon, MicOffIcon } from "./ui/icons";

interface MicrophoneProblemStateProps {
  problem: MicrophoneProblem;
  onResolve: () => void;
}

export function MicrophoneProblemState({
  problem,
  onResolve,
}: MicrophoneProblemStateProps): ReactElement {
  const { t } = useTranslation();
  const isInvitation = problem === "undetermined";
  return (
    <EmptyState
      icon={isInvitation ? MicIcon : MicOffIcon}
      color={isInvitation ? "accent" : "warning"}
      title={t(`microphone.${problem}.title`)}
      message={t(`microphone.${problem}.message`)}
    >
      <Button label={t(`microphone.${problem}.action`)} onPress={onResolve} />
    </EmptyState>
  );
}
