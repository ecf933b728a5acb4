import { EMERGENCY_CALLS } from "@homestamp/domain/catalog/emergencies";
import { useTranslation } from "react-i18next";

import { spacing } from "../../styles/tokens";
import { Column, Text } from "../common";
import { StopPanel } from "./StopPanel";

function Advice({ title, detail }) {
  return (
    <Column gap={0}>
      {Boolean(title) && (
        <Text variant="rowTitle" color="onPrimary">
          {title}
        </Text>
      )}
      <Text color="onPrimary">{detail}</Text>
    </Column>
  );
}

/**
 * @param {import("@homestamp/domain/hazards/advice").Hazard[]} props.hazards
 * @param {string} [props.screenHeading] A hazard with this title does not repeat it.
 */
export function HazardBanner({ hazards, screenHeading, onGetPro }) {
  const { t } = useTranslation();
  if (hazards.length === 0) return null;

  const firstCall = EMERGENCY_CALLS[hazards.find((hazard) => hazard.emergencyCall)?.emergencyCall];
  // The panel has a button for 911. A utility has no fixed number, so it needs directions.
  const isUtilityCall = firstCall?.phoneNumber === null;
  return (
    <StopPanel title={t("diagnosis.hazard.title")} onGetPro={onGetPro}>
      <Column gap={spacing.sm}>
        {hazards.map(({ title, advice }) => (
          <Advice key={title} title={title === screenHeading ? null : title} detail={advice} />
        ))}
        {isUtilityCall && <Advice title={firstCall.title} detail={firstCall.detail} />}
      </Column>
    </StopPanel>
  );
}
