import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectUser } from "../../store/session/sessionSlice";
import { joinDetails } from "../../utils/format";
import { Banner, ListCard, ListRow } from "../common";

/** The signed-in address, with a prompt to verify it when needed. */
export function IdentityCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, role, isEmailVerified } = useSelector(selectUser);
  return (
    <>
      <ListCard>
        <ListRow
          icon="account"
          title={email}
          subtitle={joinDetails([t(`account.${role}`), isEmailVerified && t("account.verified")])}
        />
      </ListCard>
      {!isEmailVerified && (
        <Banner
          tone="warning"
          icon="email-alert-outline"
          message={t("account.unverified")}
          actionLabel={t("account.verify")}
          onAction={() => navigation.navigate("VerifyEmail")}
        />
      )}
    </>
  );
}
