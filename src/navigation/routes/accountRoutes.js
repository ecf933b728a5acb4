import { AccountScreen } from "../../screens/account/AccountScreen";
import { AppearanceScreen } from "../../screens/account/AppearanceScreen";
import { ChangeEmailScreen } from "../../screens/account/ChangeEmailScreen";
import { ChangePasswordScreen } from "../../screens/account/ChangePasswordScreen";
import { DeleteAccountScreen } from "../../screens/account/DeleteAccountScreen";
import { VerifyEmailScreen } from "../../screens/account/VerifyEmailScreen";

const settingsRoutes = [
  { name: "Appearance", component: AppearanceScreen, path: "account/appearance" },
  { name: "VerifyEmail", component: VerifyEmailScreen, path: "account/verify-email" },
  { name: "ChangeEmail", component: ChangeEmailScreen, path: "account/email" },
  { name: "ChangePassword", component: ChangePasswordScreen, path: "account/password" },
  { name: "DeleteAccount", component: DeleteAccountScreen, path: "account/delete" },
];

export const accountRoutes = {
  owner: [{ name: "Account", component: AccountScreen, path: "account" }, ...settingsRoutes],
  pro: settingsRoutes,
};
