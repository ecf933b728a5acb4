import { EMERGENCY_CALLS } from "@homestamp/domain/catalog/emergencies";
import { useState } from "react";

import { Icon, ListCard, ListRow } from "../../../components/common";
import { StepRow } from "./StepRow";

const EMERGENCY_ICONS = {
  gas: "gas-burner",
  carbon_monoxide: "molecule-co",
  fire: "fire",
  electrical: "flash-alert",
  power_line: "transmission-tower",
  structure: "home-alert-outline",
  flood: "home-flood",
};

export function EmergencyCard({ emergency: { code, title, signs, steps, emergencyCall } }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const call = EMERGENCY_CALLS[emergencyCall];
  return (
    <ListCard>
      <ListRow
        icon={EMERGENCY_ICONS[code]}
        tone="error"
        title={title}
        subtitle={signs}
        aria-expanded={isExpanded}
        accessory={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        steps.map((step, index) => <StepRow key={step.title} number={index + 1} step={step} />)}
      {isExpanded && call?.phoneNumber === null && (
        <ListRow icon="phone" tone="error" title={call.title} subtitle={call.detail} />
      )}
    </ListCard>
  );
}
