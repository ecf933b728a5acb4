import { StyleSheet } from "react-native";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { spacing } from "../../styles/tokens";
import { Column, HeroPanel, ScoreDial } from "../common";

/** The dial on a hero panel, with `children` beside it, or below it when the text is large. */
export function ScorePanel({ score, children }) {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  return (
    <HeroPanel style={!isLargeText && styles.row}>
      <ScoreDial score={score} size={isNarrow ? 96 : 120} />
      <Column gap={0} fill={!isLargeText}>
        {children}
      </Column>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
