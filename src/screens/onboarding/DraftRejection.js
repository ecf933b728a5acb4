import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  LinkRow,
  ListCard,
  ListRow,
} from "../../components/common";
import { useConfirm } from "../../context/ConfirmContext";
import { useClaimAddressMutation } from "../../store/onboarding/addressApi";
import {
  draftDiscarded,
  selectDraft,
  selectDraftError,
  submitDraft,
} from "../../store/onboarding/onboardingSlice";
import { selectUser } from "../../store/session/sessionSlice";
import { getErrorMessage } from "../../utils/errors";
import { splitAddress } from "../../utils/format";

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

function NextStep({ address, errorCode }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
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

/** Explains why the server refused the draft, most often because the address has a holder. */
export function DraftRejection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { address } = useSelector(selectDraft);
  const error = useSelector(selectDraftError);
  const { street } = splitAddress(address);
  const isClaimed = error.code === "address_claimed";

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t("onboarding.setup.discardTitle"),
      message: t("onboarding.setup.discardMessage"),
      confirmLabel: t("onboarding.setup.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(draftDiscarded());
    }
  }

  const links = [
    {
      label: t("onboarding.setup.otherAddress"),
      onPress: () => navigation.navigate("AddressEntry"),
    },
    { label: t("onboarding.setup.discardDraft"), onPress: discardDraft },
  ];

  return (
    <>
      <EmptyState
        icon={isClaimed ? "home-lock" : "home-alert-outline"}
        tone={isClaimed ? "primary" : "warning"}
        title={t(isClaimed ? "onboarding.setup.claimedTitle" : "onboarding.setup.rejectedTitle")}
        message={
          isClaimed ? t("onboarding.setup.claimedMessage", { street }) : getErrorMessage(error)
        }
      />
      <ListCard>
        <ListRow
          icon="home-edit-outline"
          title={street}
          subtitle={t("onboarding.setup.draftKept")}
          onPress={() => navigation.navigate("PrefillReview")}
        />
      </ListCard>
      <NextStep address={address} errorCode={error.code} />
      <LinkRow links={links} />
    </>
  );
}
