import { useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../../../context/ServicesContext";
import { selectToday } from "../../../store/device/deviceSlice";
import { splitAddress } from "../../../utils/format";

function createFileName(home, today) {
  const words =
    splitAddress(home.address)
      .street.toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  return `${["homestamp", ...words, today].join("-")}.zip`;
}

/** @returns {{status: "idle" | "downloading" | "failed", exportHome: (home: object) => Promise<void>}} */
export function useExport() {
  const { sharing } = useServices();
  const today = useSelector(selectToday);
  const [status, setStatus] = useState("idle");

  async function exportHome(home) {
    setStatus("downloading");
    try {
      await sharing.shareDownload({
        path: `/homes/${home.id}/export`,
        fileName: createFileName(home, today),
        mimeType: "application/zip",
      });
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  }

  return { status, exportHome };
}
