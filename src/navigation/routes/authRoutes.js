import { CodeSignInScreen } from "../../screens/auth/CodeSignInScreen";
import { PasswordResetScreen } from "../../screens/auth/PasswordResetScreen";
import { SignInScreen } from "../../screens/auth/SignInScreen";
import { SignUpScreen } from "../../screens/auth/SignUpScreen";

export const signInRoutes = [
  { name: "SignIn", component: SignInScreen, path: "sign-in" },
  { name: "CodeSignIn", component: CodeSignInScreen, path: "sign-in/code" },
  { name: "PasswordReset", component: PasswordResetScreen, path: "sign-in/reset" },
];

export const authRoutes = {
  guest: [{ name: "SignUp", component: SignUpScreen, path: "sign-up" }, ...signInRoutes],
};
