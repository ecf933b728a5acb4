import { useTranslation } from "react-i18next";

import { Button } from "../../../components/common";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import {
  useCancelRequestMutation,
  useDeclineRequestMutation,
} from "../../../store/requests/requestsApi";

export function WithdrawButton({ request }) {
  const { t } = useTranslation();
  const decline = useConfirmedMutation(useDeclineRequestMutation);
  const cancellation = useConfirmedMutation(useCancelRequestMutation);
  const mutation = { new: decline, quoted: decline, scheduled: cancellation }[request.stage];
  if (!mutation) return null;

  const prefix = `pros.withdraw.${request.stage}`;
  const dialog = {
    title: t(`${prefix}.title`),
    message: t(`${prefix}.message`),
    confirmLabel: t(`${prefix}.confirm`),
    cancelLabel: t("requests.keep"),
    doneMessage: t(`${prefix}.done`),
    isDestructive: true,
  };
  return (
    <Button
      variant="dangerText"
      label={t(`${prefix}.action`)}
      loading={mutation.isLoading}
      onPress={() => mutation.run(request.id, dialog)}
    />
  );
}
