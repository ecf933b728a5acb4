import { isTakingQuotes } from "@homestamp/domain/proRequests";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button } from "../../../components/common";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { isDeclinedByAllPros } from "../../../utils/requestDisplay";

export function SendAgainButton({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The form reads the current home's record, and an activity can open another home's request.
  const isCurrentHome = useSelector(selectCurrentHomeId) === request.homeId;
  const isEnded = request.status === "cancelled" && request.cancelReason !== "replaced";
  if (!isCurrentHome || !(isTakingQuotes(request) || isEnded)) return null;
  return (
    <Button
      variant={isEnded || isDeclinedByAllPros(request) ? "primary" : "text"}
      icon="send-outline"
      label={t("requests.detail.sendAgain")}
      onPress={() => navigation.navigate("RequestForm", { replacesRequestId: request.id })}
    />
  );
}
