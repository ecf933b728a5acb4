import { ScrollView, StyleSheet } from "react-native";

import { MessageList } from "../../../components/chat/MessageList";
import { QueryState } from "../../../components/common";
import { HazardBanner } from "../../../components/diagnosis/HazardBanner";
import { spacing } from "../../../styles/tokens";
import { AgentIntro } from "./AgentIntro";
import { AgentPreview } from "./AgentPreview";

function Page({ children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {children}
    </ScrollView>
  );
}

/** @param {object[]} props.typedHazards Shown in place of the chat, with no network or plan. */
export function ChatBody({ chat, typedHazards }) {
  const { history, messages } = chat;

  if (typedHazards.length > 0) {
    return (
      <Page>
        <HazardBanner hazards={typedHazards} />
      </Page>
    );
  }
  if (messages.length > 0) {
    return (
      <MessageList
        messages={messages}
        isLoadingEarlier={history.isFetchingNextPage}
        onShowEarlier={history.hasNextPage ? () => history.fetchNextPage() : undefined}
        onRetry={chat.sendQuestion}
      />
    );
  }
  return (
    <Page>
      <QueryState query={history}>
        {() =>
          chat.hasPlus ? (
            <AgentIntro canSend={chat.canSend} onAsk={chat.sendQuestion} />
          ) : (
            <AgentPreview onUpgrade={chat.openPurchase} />
          )
        }
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
