import { detectHazards } from "@homestamp/domain/hazards";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Composer } from "../../../components/chat/Composer";
import { Badge, Row, Screen } from "../../../components/common";
import { EmergencyLink } from "../../../components/diagnosis/EmergencyLink";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { spacing } from "../../../styles/tokens";
import { ChatBody } from "./ChatBody";
import { ChatPrompts } from "./ChatPrompts";
import { ClearChatButton } from "./ClearChatButton";
import { useChat } from "./useChat";

export function AgentScreen() {
  const { t } = useTranslation();
  const chat = useChat();
  const [text, setText] = useState("");
  const hasMessages = chat.messages.length > 0;
  useUnsavedChangesGuard(text.trim() !== "");

  function sendTypedText() {
    if (chat.sendQuestion({ text })) setText("");
  }

  return (
    <Screen
      title={t("agent.title")}
      scroll={false}
      offlineMessage={t("agent.offline")}
      right={
        <Row gap={spacing.xs}>
          {hasMessages && <ClearChatButton homeId={chat.homeId} disabled={!chat.canSend} />}
          <Badge tone="accent" icon="star-four-points" label={t("billing.plus")} />
        </Row>
      }
      footer={
        <>
          {hasMessages && text === "" && <ChatPrompts chat={chat} />}
          <Composer
            text={text}
            canSend={chat.canSend}
            onChangeText={setText}
            onSend={sendTypedText}
          />
          <EmergencyLink />
        </>
      }
    >
      <ChatBody chat={chat} typedHazards={detectHazards(text)} />
    </Screen>
  );
}
