import { createContext, useCallback, useContext, useState } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";
import { ConfirmDialog } from "../components/common/ConfirmDialog";
import { selectUser } from "../store/session/sessionSlice";
import { useModalRegistration } from "./ModalContext";

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const userId = useSelector((state) => selectUser(state)?.id);
  // Another user can sign in over the open dialog of an expired session.
  if (request && request.userId !== userId) setRequest(null);
  useModalRegistration(request !== null);

  const confirm = useCallback(
    (options) => {
      Keyboard.dismiss();
      return new Promise((resolve) => setRequest({ options, resolve, userId }));
    },
    [userId],
  );

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves
 * to true when the user confirms.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
