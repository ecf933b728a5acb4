import { LIMITS } from "@homestamp/domain/limits";
import { useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../../../context/ServicesContext";
import {
  useImportEntriesMutation,
  usePreviewImportMutation,
} from "../../../store/imports/importApi";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";

// Android and cloud drives report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
];

/** The state of an import. Each change of the file or its options requests a new preview. */
export function useImport() {
  const { documentPicker } = useServices();
  const homeId = useSelector(selectCurrentHomeId);
  const [requestPreview, preview] = usePreviewImportMutation();
  const [requestImport, submission] = useImportEntriesMutation();
  const [input, setInput] = useState(null);
  const [pickError, setPickError] = useState(null);

  function previewInput(nextInput) {
    setInput(nextInput);
    submission.reset();
    requestPreview(nextInput);
  }

  async function pickFile() {
    setPickError(null);
    try {
      const file = await documentPicker.pickFile({ mimeTypes: CSV_MIME_TYPES });
      if (file?.size > LIMITS.importBytes) setPickError({ code: "import_file_too_large" });
      else if (file) previewInput({ homeId, file });
    } catch {
      setPickError({ code: "import_file_unavailable" });
    }
  }

  return {
    input,
    preview,
    submission,
    pickError,
    pickFile,
    retryPreview: () => previewInput(input),
    chooseColumns: (columns) => previewInput({ ...input, columns }),
    chooseDateOrder: (dateOrder) => previewInput({ ...input, dateOrder }),
    submit: () => requestImport(input),
  };
}
