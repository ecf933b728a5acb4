import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, Card } from "../../../components/common";
import { FactGrid } from "../../../components/requests/Fact";
import { formatFairRange, formatPrice } from "../../../utils/requestDisplay";
import { RequestHeading } from "../RequestHeading";

export function RequestCard({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [quote] = request.quotes;
  const action = t(quote ? "pros.inbox.view" : "pros.inbox.viewAndQuote");
  const price = quote
    ? { label: t("pros.quote.yours"), value: formatPrice(quote.amountCents) }
    : { label: t("requests.facts.fairPrice"), value: formatFairRange(request.snapshot) };
  return (
    <Card>
      <RequestHeading request={request} />
      <FactGrid facts={[price, { label: t("requests.facts.when"), value: request.window }]} />
      <Button
        compact
        variant="tonal"
        label={action}
        aria-label={`${action}: ${request.title}`}
        onPress={() => navigation.navigate("RequestDetail", { requestId: request.id })}
      />
    </Card>
  );
}
