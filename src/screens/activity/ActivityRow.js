import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components/common";
import { formatShortDate, formatTimeAgo, joinDetails, splitAddress } from "../../utils/format";
import { formatPrice } from "../../utils/requestDisplay";

const TRANSFER_STYLE = { icon: "home-switch-outline", tone: "primary" };
const QUOTE_STYLE = { icon: "tag-text-outline", tone: "accent" };
const ENDED_STYLE = { icon: "close-circle-outline", tone: "neutral" };
const CANCELLED_JOB_STYLE = { icon: "calendar-remove-outline", tone: "warning" };

// The remaining kinds all concern a transfer.
const STYLES_BY_KIND = {
  request_received: { icon: "inbox-arrow-down-outline", tone: "primary" },
  quote_received: QUOTE_STYLE,
  quote_revised: QUOTE_STYLE,
  quote_accepted: { icon: "calendar-check-outline", tone: "success" },
  job_completed: { icon: "check-decagram-outline", tone: "success" },
  request_declined: ENDED_STYLE,
  quote_declined: ENDED_STYLE,
  request_cancelled: ENDED_STYLE,
  job_cancelled_by_owner: CANCELLED_JOB_STYLE,
  job_cancelled_by_pro: CANCELLED_JOB_STYLE,
};

/** @returns {[string, object] | null} The route that shows what the activity is about. */
function getTarget({ kind, requestId, transferId, details }) {
  if (requestId) return ["RequestDetail", { requestId }];
  if (!transferId) return null;
  return kind.endsWith("_buyer")
    ? ["TransferOffer", { transferId }]
    : ["Transfer", { homeId: details.homeId }];
}

export function ActivityRow({ activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Opening the list marks everything as read, but the marker stays until the list closes.
  const [isNew] = useState(!activity.isRead);
  const { title, businessName, amountCents, address, closingDate } = activity.details;
  const target = getTarget(activity);
  return (
    <ListRow
      {...(STYLES_BY_KIND[activity.kind] ?? TRANSFER_STYLE)}
      overline={isNew && t("activity.new")}
      title={t(`activity.kinds.${activity.kind}`, {
        businessName,
        amount: formatPrice(amountCents ?? 0),
        date: closingDate && formatShortDate(closingDate),
      })}
      subtitle={joinDetails([
        title ?? splitAddress(address).street,
        formatTimeAgo(activity.createdAt),
      ])}
      onPress={target ? () => navigation.navigate(...target) : undefined}
    />
  );
}
