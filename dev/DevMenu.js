import { useState } from "react";
import { StyleSheet } from "react-native";
import { BottomSheet, Icon, Touchable } from "../src/components/common";
import { menuSections } from "./menu";

export function DevMenu() {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="wrench-cog" size={18} color="onPrimary" />
      </Touchable>
      <BottomSheet visible={isOpen} title="Dev menu" onClose={closeMenu}>
        {menuSections.map((Section) => (
          <Section key={Section.name} onClose={closeMenu} />
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    paddingHorizontal: 3,
    paddingVertical: 13,
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 12,
    backgroundColor: "rgba(31, 22, 51, 0.6)",
  },
});
