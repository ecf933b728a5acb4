import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { ActivityButton } from "../../../components/activity/ActivityButton";
import { Icon, IconButton, Row, Text, Touchable } from "../../../components/common";
import { useIsNarrowWindow } from "../../../hooks/useIsNarrowWindow";
import { selectIsForeground } from "../../../store/device/deviceSlice";
import { selectCurrentHome } from "../../../store/record/recordSelectors";
import { spacing } from "../../../styles/tokens";
import { splitAddress } from "../../../utils/format";
import { HomeSwitcher } from "./HomeSwitcher";

// The characters that fit one line of the larger variant.
const LINE_LENGTH = 20;
const NARROW_LINE_LENGTH = 15;

function getDayPeriod(hour) {
  if (hour >= 4 && hour < 12) return "morning";
  if (hour >= 12 && hour < 17) return "afternoon";
  return "evening";
}

function getStreetVariant(street, isNarrow) {
  if (isNarrow) return street.length > NARROW_LINE_LENGTH ? "rowTitle" : "section";
  return street.length > LINE_LENGTH ? "section" : "heading";
}

function Greeting() {
  const { t } = useTranslation();
  // Subscribing renders the greeting again when the app returns to the foreground.
  useSelector(selectIsForeground);
  return (
    <Text variant="secondary" maxFontSizeMultiplier={1.5}>
      {t(`home.greetings.${getDayPeriod(new Date().getHours())}`)}
    </Text>
  );
}

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useSelector(selectCurrentHome);
  const isNarrow = useIsNarrowWindow();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  if (!home) return null;
  const { street } = splitAddress(home.address);

  return (
    <Row gap={spacing.sm}>
      <Touchable
        aria-label={t("home.switcher.open", { street })}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.switcherButton}
      >
        <Greeting />
        <Row gap={2}>
          <Text
            variant={getStreetVariant(street, isNarrow)}
            numberOfLines={3}

            maxFontSizeMultiplier={1.5}
            style={styles.street}
          >
            {street}
          </Text>
          <Icon name="chevron-down" color="textSecondary" />
        </Row>
      </Touchable>
      <ActivityButton />
      <IconButton
        icon="account-outline"
        label={t("home.account")}
        onPress={() => navigation.navigate("Account")}
      />
      <HomeSwitcher visible={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcherButton: { flex: 1 },
  street: { flexShrink: 1 },
});
