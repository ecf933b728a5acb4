import { isLiveRequest } from "@homestamp/domain/proRequests";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/common";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useCancelRequestMutation } from "../../../store/requests/requestsApi";

export function CancelRequestButton({ request }) {
  const { t } = useTranslation();
  const cancellation = useConfirmedMutation(useCancelRequestMutation);
  if (!isLiveRequest(request)) return null;

  const prefix = request.job ? "requests.cancelJob" : "requests.cancelRequest";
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
      loading={cancellation.isLoading}
      onPress={() => cancellation.run(request.id, dialog)}
    />
  );
}
