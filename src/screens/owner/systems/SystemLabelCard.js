import { getWarrantyStatus } from "@homestamp/domain/warranties";
import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Badge, IconButton, ListCard, ListRow } from "../../../components/common";
import { useToast } from "../../../context/ToastContext";
import { selectToday } from "../../../store/device/deviceSlice";
import { formatDate } from "../../../utils/format";

const KINDS_WITH_LABEL = ["appliance", "hvac", "water_heater"];
const WARRANTY_TONES = { active: "success", ending: "warning", ended: "neutral" };

function CopyableRow({ icon, title, subtitle }) {
  const { t } = useTranslation();
  const showToast = useToast();

  async function copyTitle() {
    await setStringAsync(title);
    showToast(t("systems.detail.copied"));
  }

  const label = t("systems.detail.copy", { text: title });
  const button = (
    <IconButton
      variant="plain"
      color="link"
      icon="content-copy"
      label={label}
      onPress={copyTitle}
    />
  );
  return <ListRow icon={icon} title={title} subtitle={subtitle} accessory={button} />;
}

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
        <CopyableRow
          icon="tag-outline"
          title={makeAndModel}
          subtitle={t("systems.detail.makeAndModel")}
        />
      )}
      {Boolean(system.serialNumber) && (
        <CopyableRow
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
