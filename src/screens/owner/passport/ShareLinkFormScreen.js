import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import {
  FormScreen,
  ListCard,
  ListRow,
  SectionHeader,
  SwitchField,
  TextField,
} from "../../../components/common";
import { DISCLOSURE_FIELDS } from "../../../components/passport/disclosure";
import { useServices } from "../../../context/ServicesContext";
import { useClosingApiForm } from "../../../hooks/useClosingApiForm";
import { useCreateShareLinkMutation } from "../../../store/passport/passportApi";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { ExpiryField } from "./ExpiryField";

const DEFAULT_VALUES = {
  label: "",
  expiryPreset: 30,
  customDays: null,
  includesDescriptions: false,
  includesCosts: false,
  includesPhotos: false,
};

export function ShareLinkFormScreen() {
  const { t } = useTranslation();
  const { createId } = useServices();
  const homeId = useSelector(selectCurrentHomeId);
  const [createShareLink] = useCreateShareLinkMutation();

  const form = useClosingApiForm({
    defaultValues: DEFAULT_VALUES,
    doneMessage: t("passport.form.created"),
    async onSubmit({ expiryPreset, customDays, ...values }) {
      const expiresInDays = expiryPreset ?? customDays;
      // A new id each time: a repeated one would return a link with the choices of an earlier attempt.
      await createShareLink({ id: createId(), homeId, expiresInDays, ...values }).unwrap();
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t("passport.form.title")}
      submitLabel={t("passport.form.submit")}
      offlineMessage={t("passport.links.offline")}
    >
      <TextField
        control={control}
        name="label"
        label={t("passport.form.label")}
        placeholder={t("passport.form.labelPlaceholder")}
        hint={t("passport.form.labelHint")}
        maxLength={LIMITS.nameLength}
      />
      <ExpiryField control={control} />
      <SectionHeader title={t("passport.form.disclosure")} />
      <ListCard>
        <ListRow title={t("passport.form.always")} subtitle={t("passport.form.alwaysDetail")} />
        {DISCLOSURE_FIELDS.map((name) => (
          <SwitchField
            key={name}
            control={control}
            name={name}
            label={t(`passport.disclosure.${name}`)}
            description={t(`passport.disclosure.${name}Detail`)}
          />
        ))}
      </ListCard>
    </FormScreen>
  );
}
