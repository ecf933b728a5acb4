import { createContext, useCallback, useContext, useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";
import { ConfirmDialog } from "../components/common/ConfirmDialog";
import { selectIsSessionExpired } from "../store/session/sessionSlice";
import { useModalRegistration } from "./ModalContext";

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  useModalRegistration(request !== null);

  const confirm = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  // The next person to sign in may be another user.
  const cancelRequest = useEffectEvent(() => request && handleAnswer(false));
  useEffect(() => {
    if (isSessionExpired) cancelRequest();
  }, [isSessionExpired]);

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
