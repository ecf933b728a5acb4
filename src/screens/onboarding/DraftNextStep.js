import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Banner, Button, ErrorBanner } from "../../components/common";
import { useClaimAddressMutation } from "../../store/onboarding/addressApi";
import { selectDraft, selectDraftError, submitDraft } from "../../store/onboarding/onboardingSlice";
import { selectUser } from "../../store/session/sessionSlice";

const CODES_NEEDING_VERIFIED_EMAIL = ["address_claimed", "email_not_verified"];

function ClaimButton({ address }) {
  const { t } = useTranslation();
  const [claimAddress, { isLoading, isSuccess, error }] = useClaimAddressMutation();
  if (isSuccess) {
    return <Banner tone="success" message={t("onboarding.setup.claimSent")} />;
  }
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        icon="email-fast-outline"
        label={t("onboarding.setup.claim")}
        loading={isLoading}
        onPress={() => claimAddress(address)}
      />
    </>
  );
}

/** The main action for a draft that the server refused. */
export function DraftNextStep() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { address } = useSelector(selectDraft);
  const { code: errorCode } = useSelector(selectDraftError);
  const isEmailVerified = useSelector((state) => selectUser(state)?.isEmailVerified);

  if (!isEmailVerified && CODES_NEEDING_VERIFIED_EMAIL.includes(errorCode)) {
    return (
      <Button
        label={t("onboarding.setup.verifyFirst")}
        onPress={() => navigation.navigate("VerifyEmail")}
      />
    );
  }
  if (errorCode === "address_claimed") {
    return <ClaimButton address={address} />;
  }
  return <Button label={t("common.retry")} onPress={() => dispatch(submitDraft())} />;
}
