import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useConfirm } from "../../context/ConfirmContext";
import { selectWasPasswordRevoked } from "../../store/session/sessionSlice";

/** Offers to set a password after a code sign-in that revoked the previous one. */
export function NewPasswordOffer({ mode }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const confirm = useConfirm();
  const isOfferDue = useSelector(selectWasPasswordRevoked) && mode !== "guest";

  const offerNewPassword = useEffectEvent(async () => {
    const isAccepted = await confirm({
      title: t("auth.codeSignIn.revokedTitle"),
      message: t("auth.codeSignIn.revokedMessage"),
      confirmLabel: t("auth.codeSignIn.revokedConfirm"),
      cancelLabel: t("auth.codeSignIn.revokedCancel"),
    });
    if (isAccepted) navigation.navigate("ChangePassword");
  });

  useEffect(() => {
    if (isOfferDue) offerNewPassword();
  }, [isOfferDue]);

  return null;
}
