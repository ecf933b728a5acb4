import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectUser } from "../../store/session/sessionSlice";
import { selectAppearance } from "../../store/settings/settingsSlice";
import { LegalLinks } from "../billing/LegalLinks";
import { Button, ListCard, RouteRow, SectionHeader } from "../common";
import { SignOutButton } from "./SignOutButton";

/** The settings that owners and pros share. `children` are further rows of the App section. */
export function AccountSettings({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const appearance = useSelector(selectAppearance);
  return (
    <>
      <SectionHeader title={t("account.sections.app")} />
      <ListCard>
        <RouteRow
          routeName="Appearance"
          icon="theme-light-dark"
          title={t("account.appearance.title")}
          subtitle={t(`account.appearance.${appearance}`)}
        />
        {children}
      </ListCard>
      <SectionHeader title={t("account.sections.signIn")} />
      <ListCard>
        <RouteRow
          routeName="ChangeEmail"
          icon="email-outline"
          title={t("account.changeEmail.title")}
        />
        <RouteRow
          routeName="ChangePassword"
          icon="lock-outline"
          title={t(`account.changePassword.${user.hasPassword ? "title" : "firstTitle"}`)}
        />
      </ListCard>
      <SignOutButton />
      <Button
        variant="dangerText"
        label={t("account.delete.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
      <LegalLinks />
    </>
  );
}
