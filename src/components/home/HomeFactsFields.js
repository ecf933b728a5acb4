import { getYear } from "@homestamp/domain/dates";
import { HEATING_TYPES } from "@homestamp/domain/homeFacts";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/device/deviceSlice";
import { FieldRow, Icon, NumberField, PickerField, YearField } from "../common";
import { getFactRanges } from "./factRanges";

/** @param {string[]} props.checkedNames facts that match the public record */
export function HomeFactsFields({ control, hasRoofYear, checkedNames = [] }) {
  const { t } = useTranslation();
  const ranges = getFactRanges(getYear(useSelector(selectToday)));

  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`homeFacts.${name}`),
    right: checkedNames.includes(name) && <Icon name="check-circle" size={19} color="success" />,
    ...ranges[name],
  });
  const heatingOptions = [
    { value: null, label: t("homeFacts.unknownHeating") },
    ...HEATING_TYPES.map((value) => ({ value, label: t(`homeFacts.heatingTypes.${value}`) })),
  ];
  const placeholder = t("homeFacts.placeholder");

  return (
    <>
      <FieldRow>
        <YearField {...getFieldProps("yearBuilt")} />
        <NumberField {...getFieldProps("sqft")} placeholder={placeholder} />
      </FieldRow>
      <FieldRow>
        <NumberField {...getFieldProps("beds")} placeholder={placeholder} />
        <NumberField {...getFieldProps("baths")} placeholder={placeholder} />
      </FieldRow>
      <FieldRow>
        <PickerField
          control={control}
          name="heating"
          label={t("homeFacts.heating")}
          options={heatingOptions}
        />
        {hasRoofYear && <YearField {...getFieldProps("roofYear")} />}
      </FieldRow>
    </>
  );
}
