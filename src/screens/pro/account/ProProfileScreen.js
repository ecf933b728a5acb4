import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";

import { FormScreen, LoadingGate, RequiredTextField, TextField } from "../../../components/common";
import { PhoneField } from "../../../components/requests/PhoneField";
import { useClosingApiForm } from "../../../hooks/useClosingApiForm";
import { useGetProProfileQuery, useSaveProProfileMutation } from "../../../store/pros/prosApi";
import { TradesField } from "./TradesField";

const EMPTY_PROFILE = { businessName: "", phone: "", trades: [], base: "", isAcceptingJobs: true };

function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const [saveProfile] = useSaveProProfileMutation();
  const form = useClosingApiForm({
    defaultValues: { ...profile, licenseNumber: profile.licenseNumber ?? "" },
    codeToField: { invalid_phone: "phone", base_not_found: "base" },
    doneMessage: t("pros.profile.saved"),
    onSubmit: (values) => saveProfile(values).unwrap(),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t("pros.profile.title")} submitLabel={t("common.save")}>
      <RequiredTextField
        control={control}
        name="businessName"
        label={t("pros.profile.businessName")}
        autoCapitalize="words"
        autoComplete="organization"
        maxLength={LIMITS.nameLength}
      />
      <PhoneField
        required
        control={control}
        name="phone"
        label={t("pros.profile.phone")}
        hint={t("pros.profile.phoneHint")}
      />
      <RequiredTextField
        control={control}
        name="base"
        label={t("pros.profile.base")}
        hint={t("pros.profile.baseHint")}
        autoComplete="postal-code"
        maxLength={LIMITS.addressLength}
      />
      <TradesField control={control} />
      <TextField
        control={control}
        name="licenseNumber"
        label={t("pros.profile.license")}
        hint={t("pros.profile.licenseHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        rules={{ maxLength: LIMITS.nameLength }}
      />
    </FormScreen>
  );
}

export function ProProfileScreen() {
  const { t } = useTranslation();
  return (
    <LoadingGate title={t("pros.profile.title")} query={useGetProProfileQuery()}>
      {(profile) => <ProfileForm profile={profile ?? EMPTY_PROFILE} />}
    </LoadingGate>
  );
}
