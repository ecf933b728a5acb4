import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { EmptyState, LinkRow, ListCard, ListRow } from "../../components/common";
import { useConfirm } from "../../context/ConfirmContext";
import {
  draftDiscarded,
  selectDraft,
  selectDraftError,
} from "../../store/onboarding/onboardingSlice";
import { getErrorMessage } from "../../utils/errors";
import { splitAddress } from "../../utils/format";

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

      <LinkRow links={links} />
    </>
  );
}
