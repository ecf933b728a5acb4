import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "../../../components/common";
import { SystemFilter } from "./SystemFilter";

const TYPES = ["repair", "receipt", "pro_job", "appliance", "inspection", "note", "public_record"];

/** @param {(changes: {type?: string, systemId?: string, year?: number}) => void} props.onChange */
export function TimelineFilters({ filters: { type, systemId, year }, onChange }) {
  const { t } = useTranslation();
  const createTypeChip = (value) => (
    <Chip
      key={value ?? "all"}
      label={t(`timeline.types.${value ?? "all"}`)}
      selected={value === type}
      onPress={() => onChange({ type: value })}
    />
  );

  return (
    <ChipRow>
      {Boolean(year) && (
        <Chip
          selected
          icon="close"
          label={String(year)}
          aria-label={t("timeline.removeFilter", { name: year })}
          onPress={() => onChange({ year: undefined })}
        />
      )}
      <SystemFilter systemId={systemId} onChange={(id) => onChange({ systemId: id })} />
      {[undefined, ...TYPES].map(createTypeChip)}
    </ChipRow>
  );
}
