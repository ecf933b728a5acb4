import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListCard, ListRow, RouteRow, Screen, SectionHeader } from "../../../components/common";
import { HomeFactsFields } from "../../../components/home/HomeFactsFields";
import { RecordFormScreen } from "../../../components/record/RecordFormScreen";
import { useRecordForm } from "../../../hooks/useRecordForm";
import { pickFields } from "../../../store/record/fieldChanges";
import { selectCurrentHome } from "../../../store/record/recordSelectors";
import { updateHome } from "../../../store/record/recordWrites";
import { splitAddress } from "../../../utils/format";
import { DeleteHomeButton } from "./DeleteHomeButton";

export function HomeDetailsScreen() {
  const { t } = useTranslation();
  const home = useSelector(selectCurrentHome);
  const form = useRecordForm(pickFields(home ?? {}, EDITABLE_FIELD_NAMES.home));
  if (!home) return <Screen title={t("home.details.title")} />;

  const { street, locality } = splitAddress(home.address);
  const save = (facts) =>
    form.saveAndClose(updateHome(facts), { message: t("home.details.saved") });

  return (
    <RecordFormScreen
      title={t("home.details.title")}
      form={form}
      saveLabel={t("home.details.save")}
      onSave={save}
    >
      <ListCard>
        <ListRow icon="map-marker-outline" title={street} subtitle={locality} />
      </ListCard>
      <SectionHeader title={t("home.details.facts")} />
      <HomeFactsFields control={form.control} />
      <SectionHeader title={t("home.details.record")} />
      <ListCard>
        <RouteRow
          routeName="Export"
          icon="export-variant"
          title={t("export.title")}
          subtitle={t("home.details.exportHint")}
        />
      </ListCard>
      <DeleteHomeButton home={home} onDeleted={form.close} />
    </RecordFormScreen>
  );
}
