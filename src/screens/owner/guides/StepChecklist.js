import { useState } from "react";

import { ListCard } from "../../../components/common";
import { StepRow } from "./StepRow";

export function StepChecklist({ steps }) {
  const [isCheckedByIndex, setIsCheckedByIndex] = useState({});
  return (
    <ListCard>
      {steps.map((step, index) => (
        <StepRow
          key={step.title}
          number={index + 1}
          step={step}
          isChecked={Boolean(isCheckedByIndex[index])}
          onPress={() =>
            setIsCheckedByIndex({ ...isCheckedByIndex, [index]: !isCheckedByIndex[index] })
          }
        />
      ))}
    </ListCard>
  );
}
