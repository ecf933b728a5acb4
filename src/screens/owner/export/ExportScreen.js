import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner, Button, ChipRow, Screen } from "../../../components/common";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { selectCurrentHome, selectHomes } from "../../../store/record/recordSelectors";
import { selectUnsyncedCount } from "../../../store/syncQueue/syncSelectors";
import { splitAddress } from "../../../utils/format";
import { ExportContents } from "./ExportContents";
import { useExport } from "./useExport";

export function ExportScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const homes = useSelector(selectHomes);
  const currentHome = useSelector(selectCurrentHome);
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const [chosenHomeId, setChosenHomeId] = useState(null);
  const home = homes.find(({ id }) => id === chosenHomeId) ?? currentHome;
  const { status, exportHome } = useExport();

  const footer = (
    <>
      {status === "failed" && <Banner tone="error" message={t("export.failed")} />}
      {status === "downloading" && (
        <Banner icon="download-outline" message={t("export.downloading")} />
      )}
      <Button
        icon="export-variant"
        label={t("export.submit")}
        loading={status === "downloading"}
        disabled={!isOnline}
        onPress={() => exportHome(home)}
      />
    </>
  );

  return (
    <Screen title={t("export.title")} offlineMessage={t("export.offline")} footer={footer}>
      {homes.length > 1 && (
        <ChipRow
          label={t("export.home")}
          options={homes.map(({ id, address }) => ({
            value: id,
            label: splitAddress(address).street,
          }))}
          value={home.id}
          onChange={setChosenHomeId}
        />
      )}
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          message={t("export.unsynced", { count: unsyncedCount })}
          actionLabel={t("export.review")}
          onAction={() => navigation.navigate("SyncStatus")}
        />
      )}
      <ExportContents home={home} />
    </Screen>
  );
}
