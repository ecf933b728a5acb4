import { getWarrantyStatus } from "@homestamp/domain/warranties";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Badge, ListCard, ListRow } from "../../../components/common";
import { selectToday } from "../../../store/device/deviceSlice";
import { formatDate } from "../../../utils/format";

const KINDS_WITH_LABEL = ["appliance", "hvac", "water_heater"];
const WARRANTY_TONES = { active: "success", ending: "warning", ended: "neutral" };

/** What the maker's label and the warranty say, or an offer to tag the label. */
export function SystemLabelCard({ system }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const warrantyStatus = getWarrantyStatus(system, useSelector(selectToday));
  const makeAndModel = [system.brand, system.model].filter(Boolean).join(" ");
  const canBeTagged = KINDS_WITH_LABEL.includes(system.kind) && !system.serialNumber;
  if (!makeAndModel && !system.serialNumber && !warrantyStatus && !canBeTagged) return null;

  return (
    <ListCard>
      {Boolean(makeAndModel) && (
        <ListRow
          icon="tag-outline"
          title={makeAndModel}
          subtitle={t("systems.detail.makeAndModel")}
        />
      )}
      {Boolean(system.serialNumber) && (
        <ListRow
          icon="barcode"
          title={system.serialNumber}
          subtitle={t("systems.form.serialNumber")}
        />
      )}
      {warrantyStatus && (
        <ListRow
          icon="shield-check-outline"
          title={formatDate(system.warrantyEndsOn)}
          subtitle={t("systems.detail.warranty")}
          right={
            <Badge
              tone={WARRANTY_TONES[warrantyStatus]}
              label={t(`systems.detail.warrantyStatus.${warrantyStatus}`)}
            />
          }
        />
      )}
      {canBeTagged && (
        <ListRow
          icon="camera-outline"
          title={t("systems.detail.tag")}
          subtitle={t("systems.detail.tagHint")}
          onPress={() => navigation.navigate("TagAppliance", { systemId: system.id })}
        />
      )}
    </ListCard>
  );
}
