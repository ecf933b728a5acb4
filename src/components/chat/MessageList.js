import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import { Button } from "../common";
import { AssistantMessage } from "./AssistantMessage";
import { UserMessage } from "./UserMessage";

/**
 * @param {object[]} props.messages Oldest first; not empty.
 * @param {Function} [props.onShowEarlier] Absent when no earlier page exists.
 */
export function MessageList({ messages, onRetry, onShowEarlier, isLoadingEarlier }) {
  const { t } = useTranslation();
  const scrollView = useRef(null);
  const revealedKey = useRef(null);
  const scrollToEnd = () => scrollView.current?.scrollToEnd({ animated: false });

  // An earlier page and expanded links also resize the content, and must not move the reader.
  function revealNewMessage() {
    const { id, status } = messages.at(-1);
    const key = `${id} ${status}`;
    if (revealedKey.current !== key) scrollToEnd();
    revealedKey.current = key;
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      aria-live="polite"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={revealNewMessage}
      onLayout={scrollToEnd}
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
      {messages.map((message) =>
        message.role === "user" ? (
          <UserMessage key={message.id} message={message} onRetry={onRetry} />
        ) : (
          <AssistantMessage key={message.id} message={message} />
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
