import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import type { Task, Team } from "@/domain/tables/rows";
import { useAssignmentActions } from "@/features/assignment/use-assignment-actions";
import { useTeamActions } from "@/features/team/use-team-actions";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

type AnswerProps = {
  /** Called once an answer has been saved. */
  onAnswer: () => void;
};

export function TaskButtons({ task, onAnswer }: AnswerProps & { task: Task }): ReactElement {
  const { acceptTask, declineTask } = useAssignmentActions();
  return (
    <DecisionButtons
      onAccept={() => acceptTask(task.id)}
      onDecline={() => declineTask(task.id)}
      onAnswer={onAnswer}
    />
  );
}

export function InvitationButtons({ team, onAnswer }: AnswerProps & { team: Team }): ReactElement {
  const { joinTeam, declineInvitation, isPending } = useTeamActions();
  return (
    <DecisionButtons
      disabled={isPending}
      onAccept={() => joinTeam(team)}
      onDecline={() => declineInvitation(team)}
      onAnswer={onAnswer}
    />
  );
}

type DecisionButtonsProps = AnswerProps & {
  disabled?: boolean;
  onAccept: () => Promise<boolean>;
  onDecline: () => Promise<boolean>;
};

function DecisionButtons({
  disabled,
  onAccept,
  onDecline,
  onAnswer,
}: DecisionButtonsProps): ReactElement {
  const translate = useTranslate();

  async function submitAnswer(saveAnswer: () => Promise<boolean>): Promise<void> {
    if (await saveAnswer()) {
      onAnswer();
    }
  }

  return (
    <View style={styles.buttons}>
      <Button
        size="small"
        label={translate("assignment.accept")}
        disabled={disabled}
        onPress={() => submitAnswer(onAccept)}
      />
      <Button
        size="small"
        variant="tinted"
        label={translate("assignment.decline")}
        disabled={disabled}
        onPress={() => submitAnswer(onDecline)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    paddingLeft: spacing.screen + sizes.avatar + spacing.md,
    paddingRight: spacing.screen,
    paddingBottom: spacing.md,
  },
});
