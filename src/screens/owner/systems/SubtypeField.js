import { getSubtypes } from "@homestamp/domain/systemTypes";
import { useTranslation } from "react-i18next";

import { PickerField } from "../../../components/common";
import { getDefaultLabel } from "../../../utils/systemDisplay";

export function SubtypeField({ kind, ...fieldProps }) {
  const { t } = useTranslation();
  const options = [
    ...getSubtypes(kind).map((value) => ({ value, label: getDefaultLabel(kind, value) })),
    { value: null, label: t("systems.form.subtypeUnknown") },
  ];
  return (
    <PickerField
      name="subtype"
      label={t("systems.form.subtype")}
      options={options}
      {...fieldProps}
    />
  );
}
