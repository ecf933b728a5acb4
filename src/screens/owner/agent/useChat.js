import { detectHazards } from "@homestamp/domain/hazards";
import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../../../context/ServicesContext";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useListAgentMessagesInfiniteQuery } from "../../../store/agent/agentApi";
import { questionSent, selectOutbox } from "../../../store/agent/agentSlice";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { selectUser } from "../../../store/session/sessionSlice";

/** Oldest first. The outbox replaces the server's copy of a question until that has an answer. */
function mergeMessages(pages, outbox) {
  const stored = pages.flatMap((page) => page.items).reverse();
  const isAnswered = ({ id }) => stored.some((item) => item.id === id && item.status === "sent");
  const unanswered = outbox.filter((question) => !isAnswered(question));
  const isInOutbox = ({ id }) => unanswered.some((question) => question.id === id);
  return [...stored.filter((message) => !isInOutbox(message)), ...unanswered];
}

/** The current home's chat and what the user can do with it. */
export function useChat() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { createId } = useServices();
  const isOnline = useIsOnline();
  const homeId = useSelector(selectCurrentHomeId);
  const hasPlus = useSelector((state) => selectUser(state)?.plan === "plus");
  const outbox = useSelector(selectOutbox).filter((question) => question.homeId === homeId);
  const history = useListAgentMessagesInfiniteQuery(homeId ?? skipToken);
  const isSending = outbox.some((question) => question.status === "sending");

  function openPurchase() {
    Keyboard.dismiss();
    navigation.navigate("Purchase", { reason: "agent" });
  }

  /** Returns false when it offers Plus instead. A retry passes the question's `id`. */
  function sendQuestion({ id = createId(), text }) {
    if (!hasPlus && detectHazards(text).length === 0) {
      openPurchase();
      return false;
    }
    dispatch(questionSent({ id, homeId, text: text.trim() }));
    return true;
  }

  return {
    homeId,
    hasPlus,
    history,
    messages: mergeMessages(history.currentData?.pages ?? [], outbox),
    canSend: isOnline && !isSending && history.currentData !== undefined,
    sendQuestion,
    openPurchase,
  };
}
