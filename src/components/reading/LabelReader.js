import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useReadLabelMutation } from "../../store/reading/readingApi";
import { formatMonth } from "../../utils/format";
import { ReadingBanner } from "./ReadingBanner";
import { useAutofill } from "./useAutofill";
import { usePhotoReading } from "./usePhotoReading";

function formatManufactureDate({ manufactureYear, manufactureMonth }) {
  if (manufactureMonth === null) return String(manufactureYear);
  return formatMonth(`${manufactureYear}-${String(manufactureMonth).padStart(2, "0")}-01`);
}

/** Fills a form's brand, model, serialNumber and installYear from its photo of a rating plate. */
export function LabelReader({ form }) {
  const { t } = useTranslation();
  const photos = useWatch({ control: form.control, name: "photos" });
  const [readLabel] = useReadLabelMutation();
  const { filledNames, fillFields } = useAutofill(form);
  const { status, reading, retry } = usePhotoReading({
    photos,
    readPhoto: readLabel,
    onRead: ({ brand, model, serialNumber, manufactureYear }) => {
      fillFields({ brand, model, serialNumber, installYear: manufactureYear });
    },
  });

  // A unit can be installed years after it was made, so the banner says where that year came from.
  const detailKey = filledNames.includes("installYear") ? "madeAndInstalled" : "made";
  const detail =
    reading?.manufactureYear &&
    t(`reading.label.${detailKey}`, { date: formatManufactureDate(reading) });
  return (
    <ReadingBanner
      subject="label"
      status={status}
      filledNames={filledNames}
      detail={detail}
      onRetry={retry}
    />
  );
}
