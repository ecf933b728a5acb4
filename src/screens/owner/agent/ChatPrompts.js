import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner, Chip, ChipRow } from "../../../components/common";
import { selectSuggestedQuestions } from "../../../store/agent/suggestionSelectors";

/** Above the composer of a chat with messages: questions not yet asked, or the offer of Plus. */
export function ChatPrompts({ chat }) {
  const { t } = useTranslation();
  const suggestions = useSelector(selectSuggestedQuestions);

  if (!chat.hasPlus) {
    return (
      <Banner
        tone="accent"
        icon="star-four-points"
        message={t("agent.preview.readOnly")}
        actionLabel={t("agent.preview.seePlus")}
        onAction={chat.openPurchase}
      />
    );
  }
  const sentTexts = new Set(chat.messages.map((message) => message.text));
  return (
    <ChipRow>
      {suggestions
        .filter((text) => !sentTexts.has(text))
        .map((text) => (
          <Chip
            key={text}
            label={text}
            disabled={!chat.canSend}
            onPress={() => chat.sendQuestion({ text })}
          />
        ))}
    </ChipRow>
  );
}
