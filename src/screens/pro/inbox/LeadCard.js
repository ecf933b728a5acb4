import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Card, Row } from "../../../components/common";
import { Fact } from "../../../components/requests/Fact";
import { formatFairRange, formatPrice } from "../../../utils/requestDisplay";
import { LeadHeading } from "../LeadHeading";

export function LeadCard({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [quote] = request.quotes;
  const action = t(quote ? "pros.inbox.view" : "pros.inbox.viewAndQuote");
  const price = quote
    ? { label: t("pros.quote.yours"), value: formatPrice(quote.amountCents) }
    : { label: t("requests.facts.fairPrice"), value: formatFairRange(request.snapshot) };
  return (
    <Card>
      <LeadHeading request={request} />
      <Row style={styles.facts}>
        <Fact fill {...price} />
        <Fact fill label={t("requests.facts.when")} value={request.window} />
      </Row>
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

const styles = StyleSheet.create({
  facts: { alignItems: "flex-start" },
});
