import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import { Button, Column } from "../common";
import { AssistantMessage } from "./AssistantMessage";
import { UserMessage } from "./UserMessage";

/** Groups each question with the answer that follows it. */
function groupExchanges(messages) {
  const exchanges = [];
  for (const message of messages) {
    if (message.role === "user" || exchanges.length === 0) exchanges.push([]);
    exchanges.at(-1).push(message);
  }
  return exchanges;
}

/**
 * Keeps the latest question at the top of the view, so a long answer is read from its start.
 * @param {object[]} props.messages Oldest first; not empty.
 * @param {Function} [props.onShowEarlier] Absent when no earlier page exists.
 */
export function MessageList({ messages, onRetry, onShowEarlier, isLoadingEarlier }) {
  const { t } = useTranslation();
  const scrollView = useRef(null);
  const latest = useRef({ key: null, offsetY: 0 });
  const exchanges = groupExchanges(messages);

  function revealLatestExchange() {
    scrollView.current?.scrollTo({ y: latest.current.offsetY - spacing.sm, animated: false });
  }

  // An earlier page and expanded links also change the layout, and must not change the scroll offset.
  function trackLatestExchange({ nativeEvent }) {
    const { id, status } = messages.at(-1);
    const key = `${id} ${status}`;
    const isNew = latest.current.key !== key;
    latest.current = { key, offsetY: nativeEvent.layout.y };
    if (isNew) revealLatestExchange();
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      aria-live="polite"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={revealLatestExchange}
    >
      {onShowEarlier && (
        <Button
          compact
          variant="text"
          label={t("agent.message.showEarlier")}
          loading={isLoadingEarlier}
          onPress={onShowEarlier}
        />
      )}
      {exchanges.map((exchange) => (
        <Column
          key={exchange[0].id}
          onLayout={exchange === exchanges.at(-1) ? trackLatestExchange : undefined}
        >
          {exchange.map((message) =>
            message.role === "user" ? (
              <UserMessage key={message.id} message={message} onRetry={onRetry} />
            ) : (
              <AssistantMessage key={message.id} message={message} />
            ),
          )}
        </Column>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
