import { isTakingQuotes } from "@homestamp/domain/proRequests";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Card, Column, IconTile, Row, Text } from "../../../components/common";
import { getRequestIcon } from "../../../components/requests/requestIcon";
import { CardHeading } from "../../../components/requests/CardHeading";
import { radii, spacing } from "../../../styles/tokens";
import { formatDate } from "../../../utils/format";

const STEPS = ["open", "quoted", "accepted", "completed"];

function Steps({ status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentIndex = STEPS.indexOf(status);
  const label = t("requests.detail.progress", {
    number: currentIndex + 1,
    count: STEPS.length,
    step: t(`requests.steps.${status}`),
  });
  return (
    <Row accessible role="img" aria-label={label} gap={spacing.xs}>
      {STEPS.map((step, index) => {
        const isReached = index <= currentIndex;
        return (
          <Column
            key={step}
            gap={spacing.xs}
            style={[styles.step, step === "accepted" && styles.wideStep]}
          >
            <View
              style={[styles.bar, { backgroundColor: colors[isReached ? "primary" : "track"] }]}
            />
            <Text
              variant="label"
              color={isReached ? "link" : "textSecondary"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`requests.steps.${step}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

export function RequestProgress({ request }) {
  const { t } = useTranslation();
  const { title, status, proCount, createdAt } = request;
  const subtitle = isTakingQuotes(request)
    ? t("requests.detail.sentTo", { count: proCount })
    : t("requests.detail.sentOn", { date: formatDate(createdAt) });
  return (
    <Card>
      <CardHeading
        left={<IconTile icon={getRequestIcon(request)} />}
        title={title}
        subtitle={subtitle}
      />
      {status !== "cancelled" && <Steps status={status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  // "Scheduled" needs more than a quarter of a 320-point screen.
  wideStep: { minWidth: 72 },
  bar: { height: 8, borderRadius: radii.pill },
});
