import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Column, HouseIllustration, IconButton, Logo, Row, Text } from "../../components/common";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { sizes, spacing } from "../../styles/tokens";

const SHORT_SCREEN_HEIGHT = 720;
const PITCH_HEIGHT_SHARE = 0.4;

/** Shrinks to its top row while the keyboard is open, leaving room for the suggestions. */
export function AddressHero({ isSignedIn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();
  const buttonProps = { variant: "plain", color: "onPrimary" };

  return (
    <Column style={styles.hero}>
      {isFocused && <StatusBar style="light" />}
      <Row justify="space-between">
        <View style={styles.slot}>
          {navigation.canGoBack() && (
            <IconButton
              {...buttonProps}
              icon="arrow-left"
              label={t("common.back")}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <Logo />
        <View style={styles.slot}>
          {isSignedIn && (
            <IconButton
              {...buttonProps}
              icon="account-outline"
              label={t("account.title")}
              onPress={() => navigation.navigate("Account")}
            />
          )}
        </View>
      </Row>
      {!isKeyboardVisible && (
        <Column gap={spacing.sm} style={[styles.pitch, { minHeight: height * PITCH_HEIGHT_SHARE }]}>
          <HouseIllustration width={height < SHORT_SCREEN_HEIGHT ? 140 : 216} />
          <Text
            role="heading"
            variant="title"
            color="onPrimary"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {t("onboarding.address.headline")}
          </Text>
          <Text color="onPrimary" align="center">
            {t("onboarding.address.tagline")}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.gap },
  slot: { width: sizes.touchTarget, height: sizes.touchTarget },
  pitch: { alignItems: "center", justifyContent: "center", paddingBottom: spacing.lg },
});
