import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useToast } from "../../context/ToastContext";
import { selectDraft, selectDraftError } from "../../store/onboarding/onboardingSlice";
import { splitAddress } from "../../utils/format";

/** Tells an owner who is looking at another home that the server refused the draft. */
export function DraftRejectionToast({ mode }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const showToast = useToast();
  const draft = useSelector(selectDraft);
  const error = useSelector(selectDraftError);
  const [errorAtLaunch] = useState(error);
  const isNewRejection = mode === "owner" && error !== null && error !== errorAtLaunch;

  const announceRejection = useEffectEvent(() => {
    if (navigation.getCurrentRoute()?.name !== "HomeSetup") {
      showToast(t("onboarding.setup.unsavedToast", splitAddress(draft.address)), {
        actionLabel: t("onboarding.setup.seeWhy"),
        onAction: () => navigation.navigate("HomeSetup"),
      });
    }
  });

  useEffect(() => {
    if (isNewRejection) {
      announceRejection();
    }
  }, [isNewRejection]);

  return null;
}
