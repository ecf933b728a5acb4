import { useTranslation } from "react-i18next";

import { Banner, Button, ErrorBanner } from "../../../components/common";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { getErrorMessage } from "../../../utils/errors";
import { formatJobSummary } from "./formatJobSummary";

function SendError({ error, openRequest }) {
  const { t } = useTranslation();
  if (error?.code !== "request_exists") return <ErrorBanner error={error} />;
  return (
    <Banner
      message={getErrorMessage(error)}
      actionLabel={t("requests.form.openExisting")}
      onAction={() => openRequest(error.details.requestId)}
    />
  );
}

/** Sends the request, or offers a summary to share when no pro is in range. */
export function SendFooter({ form, values, snapshot, matches, openRequest }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();
  const proCount = matches.currentData?.items.length;

  function shareSummary() {
    sharing
      .shareText(formatJobSummary(values, snapshot))
      .catch(() => showToast(t("common.unexpectedError")));
  }

  if (proCount === 0) {
    return (
      <Button
        icon="share-variant-outline"
        label={t("requests.form.share")}
        onPress={shareSummary}
      />
    );
  }
  return (
    <>
      <SendError error={form.error} openRequest={openRequest} />
      <Button
        icon="send"
        label={t("requests.form.send", { count: proCount ?? 0 })}
        // With no trade yet, a press shows which fields are missing.
        disabled={values.trade !== null && proCount === undefined}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
