import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "react-native-paper";

import { spacing } from "../../styles/tokens";
import { Banner, Row, Text } from "../common";
import { Bubble } from "./Bubble";

const FAILURE_KEYS = {
  network_error: "agent.message.notSent",
  payment_required: "agent.message.needsPlus",
  rate_limited: "common.errors.rate_limited",
};

function AnswerProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Bubble author="assistant">
      <Row gap={spacing.sm}>
        <ActivityIndicator aria-hidden color={colors.link} />
        <Text color="textSecondary">{t("agent.message.answering")}</Text>
      </Row>
    </Bubble>
  );
}

export function UserMessage({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <Bubble author="user" text={message.text} />
      {message.status === "sending" && <AnswerProgress />}
      {message.status === "failed" && (
        <Banner
          tone="error"
          message={t(FAILURE_KEYS[message.error?.code] ?? "agent.message.notAnswered")}
          actionLabel={t("common.retry")}
          onAction={() => onRetry(message)}
        />
      )}
    </>
  );
}
