import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { ListCard, ListRow } from "../../components/common";
import { selectDraft } from "../../store/onboarding/onboardingSlice";
import { splitAddress } from "../../utils/format";

/** Shown while the address field is empty: the stored draft, or else what to expect. */
export function AddressIntro() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useSelector(selectDraft);

  if (draft) {
    return (
      <ListCard>
        <ListRow
          icon="home-edit-outline"
          title={splitAddress(draft.address).street}
          subtitle={t("onboarding.address.continueDraft")}
          onPress={() => navigation.navigate("PrefillReview")}
        />
      </ListCard>
    );
  }
  return (
    <View>
      <ListRow
        icon="file-search-outline"
        title={t("onboarding.address.publicRecords")}
        subtitle={t("onboarding.address.publicRecordsDetail")}
      />
      <ListRow
        icon="speedometer"
        tone="accent"
        title={t("onboarding.address.scoreFirst")}
        subtitle={t("onboarding.address.scoreFirstDetail")}
      />
    </View>
  );
}
