import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/common";
import { useConfirm } from "../../../context/ConfirmContext";
import { useToast } from "../../../context/ToastContext";
import { useClearAgentChatMutation } from "../../../store/agent/agentApi";
import { getErrorMessage } from "../../../utils/errors";

export function ClearChatButton({ homeId, disabled }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [clearChat] = useClearAgentChatMutation();

  async function confirmAndClear() {
    const isConfirmed = await confirm({
      title: t("agent.clear.title"),
      message: t("agent.clear.message"),
      confirmLabel: t("agent.clear.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await clearChat(homeId);
    if (error) showToast(getErrorMessage(error));
  }

  return (
    <IconButton
      variant="plain"
      icon="broom"
      color="textSecondary"
      label={t("agent.clear.action")}
      disabled={disabled}
      onPress={confirmAndClear}
    />
  );
}
