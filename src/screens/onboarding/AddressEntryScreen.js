import { LIMITS } from "@homestamp/domain/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import { Column, HeroPanel, LinkRow, SearchInput } from "../../components/common";
import { SyncBanner } from "../../components/sync/SyncBanner";
import { TransferCards } from "../../components/transfers/TransferCards";
import { selectUser } from "../../store/session/sessionSlice";
import { radii, spacing } from "../../styles/tokens";
import { AddressChoices } from "./AddressChoices";
import { AddressHero } from "./AddressHero";
import { AddressIntro } from "./AddressIntro";
import { useAddressLookup } from "./useAddressLookup";

export function AddressEntryScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSignedIn = useSelector(selectUser) !== null;
  const lookup = useAddressLookup();
  const [text, setText] = useState("");
  const query = text.trim();

  function handleChangeText(nextText) {
    setText(nextText);
    lookup.reset();
  }

  const verifyLink = {
    label: t("onboarding.address.verify"),
    onPress: () => navigation.navigate("Verify"),
  };
  const guestLinks = [
    { label: t("onboarding.address.signIn"), onPress: () => navigation.navigate("SignIn") },
    verifyLink,
    {
      label: t("onboarding.address.pro"),
      onPress: () => navigation.navigate("SignUp", { role: "pro" }),
    },
  ];
  const sheetStyle = {
    backgroundColor: colors.background,
    paddingBottom: insets.bottom + spacing.gap,
  };

  return (
    <HeroPanel style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <AddressHero isSignedIn={isSignedIn} />
          <Column style={[styles.sheet, styles.grow, sheetStyle]}>
            {isSignedIn && <SyncBanner />}
            {isSignedIn && <TransferCards />}
            <SearchInput
              label={t("onboarding.address.label")}
              icon="map-marker-outline"
              autoComplete="street-address"
              autoCapitalize="words"
              maxLength={LIMITS.addressLength}
              value={text}
              onChangeText={handleChangeText}
              onSubmitEditing={() => query && lookup.lookUpAddress(query)}
            />
            <Column style={styles.grow}>
              {query ? <AddressChoices query={query} lookup={lookup} /> : <AddressIntro />}
            </Column>
            <LinkRow links={isSignedIn ? [verifyLink] : guestLinks} />
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: 0, borderRadius: 0 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  sheet: {
    padding: spacing.gutter,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
});
