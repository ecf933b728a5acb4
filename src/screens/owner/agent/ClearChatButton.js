import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/common";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useClearAgentChatMutation } from "../../../store/agent/agentApi";

export function ClearChatButton({ homeId, disabled }) {
  const { t } = useTranslation();
  const clearMutation = useConfirmedMutation(useClearAgentChatMutation);
  const dialog = {
    title: t("agent.clear.title"),
    message: t("agent.clear.message"),
    confirmLabel: t("agent.clear.confirm"),
    isDestructive: true,
  };

  return (
    <IconButton
      variant="plain"
      icon="broom"
      color="textSecondary"
      label={t("agent.clear.action")}
      disabled={disabled}
      onPress={() => clearMutation.run(homeId, dialog)}
    />
  );
}
