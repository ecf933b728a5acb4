import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { BottomSheet, Chip, Icon, ListCard, ListRow } from "../../../components/common";
import { selectAllSystems } from "../../../store/record/recordSelectors";
import { getSystemIcon } from "../../../utils/systemDisplay";
import { NO_SYSTEM } from "./timelineRows";

/** A chip that names the chosen system and opens the list of systems. */
export function SystemFilter({ systemId, onChange }) {
  const { t } = useTranslation();
  const systems = useSelector(selectAllSystems);
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { id: undefined, icon: "view-grid-outline", label: t("timeline.allSystems") },
    ...systems.map((system) => ({
      id: system.id,
      icon: getSystemIcon(system),
      label: system.label,
    })),
    { id: NO_SYSTEM, icon: "home-outline", label: t("entries.form.noSystem") },
  ];
  const selectedOption = options.find((option) => option.id === systemId) ?? options[0];

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.id);
  }

  return (
    <>
      <Chip
        icon="filter-variant"
        label={systemId ? selectedOption.label : t("timeline.system")}
        accessibilityHint={t("timeline.systemFilter")}
        selected={Boolean(systemId)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t("timeline.systemFilter")}
        onClose={() => setIsOpen(false)}
      >
        <ListCard>
          {options.map((option) => (
            <ListRow
              key={option.id ?? "all"}
              role="radio"
              aria-checked={option === selectedOption}
              left={<Icon name={option.icon} color="link" />}
              title={option.label}
              accessory={option === selectedOption ? <Icon name="check" color="link" /> : null}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}
