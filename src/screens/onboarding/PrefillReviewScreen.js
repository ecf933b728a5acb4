import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { selectDraft, submitDraft } from "../../store/onboarding/onboardingSlice";
import { selectUser } from "../../store/session/sessionSlice";
import { AddressEntryScreen } from "./AddressEntryScreen";
import { PrefillForm } from "./PrefillForm";

export function PrefillReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const isSignedIn = useSelector(selectUser) !== null;

  function handleContinue() {
    dispatch(submitDraft());
    if (isSignedIn) {
      navigation.popTo("HomeSetup");
    } else {
      navigation.navigate("SignUp");
    }
  }

  if (!draft) {
    return <AddressEntryScreen navigation={navigation} />;
  }
  return (
    <PrefillForm
      key={draft.address}
      draft={draft}
      note={t(isSignedIn ? "onboarding.prefill.ownerNote" : "onboarding.prefill.guestNote")}
      onContinue={handleContinue}
    />
  );
}
