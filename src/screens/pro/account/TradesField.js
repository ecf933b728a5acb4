import { TRADES } from "@homestamp/domain/trades";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, FieldMessage, SectionHeader } from "../../../components/common";
import { TRADE_ICONS } from "../../../components/requests/tradeIcons";
import { spacing } from "../../../styles/tokens";

export function TradesField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: "trades",
    rules: { validate: (codes) => codes.length > 0 || t("pros.profile.tradesRequired") },
  });
  const selectedCodes = field.value;

  function toggleTrade(code) {
    const otherCodes = selectedCodes.filter((selectedCode) => selectedCode !== code);
    field.onChange(selectedCodes.includes(code) ? otherCodes : [...otherCodes, code]);
  }

  return (
    <>
      <SectionHeader title={t("pros.profile.trades")} />
      <FieldMessage errorMessage={fieldState.error?.message} />
      <View role="group" aria-label={t("pros.profile.trades")} style={styles.chips}>
        {TRADES.map(({ code, name }) => {
          const isSelected = selectedCodes.includes(code);
          return (
            <Chip
              key={code}
              role="checkbox"
              aria-checked={isSelected}
              selected={isSelected}
              icon={isSelected ? "check" : TRADE_ICONS[code]}
              label={name}
              onPress={() => toggleTrade(code)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
