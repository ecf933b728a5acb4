import { useTranslation } from "react-i18next";
import { Button, Screen } from "../common";

/** A screen with one save button. `form` is the result of `useRecordForm`. */
export function RecordFormScreen({ form, saveLabel, saveIcon, onSave, ...screenProps }) {
  const { t } = useTranslation();
  const footer = (
    <Button
      icon={saveIcon}
      label={saveLabel}
      loading={form.formState.isSubmitting}
      onPress={form.handleSubmit(onSave)}
    />
  );
  return <Screen offlineMessage={t("entries.form.offline")} footer={footer} {...screenProps} />;
}
