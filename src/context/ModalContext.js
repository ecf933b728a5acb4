import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const ModalContext = createContext({ modalCount: 0, setModalCount() {} });

/** Counts the open sheets and dialogs. They render in portals, which do not confine a screen reader. */
export function ModalProvider({ children }) {
  const [modalCount, setModalCount] = useState(0);
  return <ModalContext value={{ modalCount, setModalCount }}>{children}</ModalContext>;
}

/** Hides `children` from VoiceOver and TalkBack while a sheet or dialog is open. */
export function ModalBackground({ children }) {
  const isHidden = useContext(ModalContext).modalCount > 0;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? "no-hide-descendants" : "auto"}
      style={styles.background}
    >
      {children}
    </View>
  );
}

export function useModalRegistration(isOpen) {
  const { setModalCount } = useContext(ModalContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isOpen, setModalCount]);
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
