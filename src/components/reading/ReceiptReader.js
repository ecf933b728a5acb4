import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useIsOnline } from "../../hooks/useIsOnline";
import { selectToday } from "../../store/device/deviceSlice";
import { useReadReceiptMutation } from "../../store/reading/readingApi";
import { Banner } from "../common";
import { AmountChoices } from "./AmountChoices";
import { ReadingBanner } from "./ReadingBanner";
import { useAutofill } from "./useAutofill";
import { usePhotoReading } from "./usePhotoReading";

/**
 * Fills the entry form's cost, date and vendor from its photo. For an entry that is not a receipt
 * the photo usually shows the work, so it is read only on request.
 */
export function ReceiptReader({ form }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const isOnline = useIsOnline();
  const [type, photos] = useWatch({ control: form.control, name: ["type", "photos"] });
  const [isRequested, setIsRequested] = useState(false);
  const isEnabled = type === "receipt" || isRequested;

  const [readReceipt] = useReadReceiptMutation();
  const { filledNames, fillFields, enterValue } = useAutofill(form, ["date"]);
  const { status, reading, retry } = usePhotoReading({
    photos: isEnabled ? photos : [],
    readPhoto: readReceipt,
    onRead: ({ totalCents, date, vendor }) =>
      fillFields({ costCents: totalCents, date: date && date <= today ? date : null, vendor }),
  });

  if (!isEnabled && isOnline && photos.length > 0) {
    return (
      <Banner
        icon="auto-fix"
        message={t("reading.receipt.offer")}
        actionLabel={t("reading.receipt.read")}
        onAction={() => setIsRequested(true)}
      />
    );
  }
  return (
    <>
      <ReadingBanner subject="receipt" status={status} filledNames={filledNames} onRetry={retry} />
      {reading && (
        <AmountChoices
          control={form.control}
          reading={reading}
          onChoose={(cents) => enterValue("costCents", cents)}
        />
      )}
    </>
  );
}
