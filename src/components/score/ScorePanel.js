import { StyleSheet, useWindowDimensions } from "react-native";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { spacing } from "../../styles/tokens";
import { Column, HeroPanel, ScoreDial } from "../common";

const NARROW_WINDOW_WIDTH = 360;

/** The dial on a hero panel, with `children` beside it, or below it when the text is large. */
export function ScorePanel({ score, children }) {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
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
