import { FREE_DIAGNOSIS_COUNT } from "@homestamp/domain/plan";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import {
  ChipRow,
  ErrorBanner,
  ListCard,
  ListRow,
  SectionHeader,
} from "../../src/components/common";
import { useServices } from "../../src/context/ServicesContext";
import { baseApi } from "../../src/store/baseApi";
import { selectUser, userUpdated } from "../../src/store/session/sessionSlice";
import { FAKE_OUTCOMES } from "../fakeBilling";

const OUTCOME_OPTIONS = FAKE_OUTCOMES.map((outcome) => ({ value: outcome, label: outcome }));

const PLAN_PRESETS = [
  {
    title: "Reset to the free plan",
    body: { plan: "free", freeDiagnosesUsed: 0, diagnosisCredits: 0 },
  },
  {
    title: "Use up all diagnoses",
    body: { plan: "free", freeDiagnosesUsed: FREE_DIAGNOSIS_COUNT, diagnosisCredits: 0 },
  },
  { title: "Switch to Plus", body: { plan: "plus" } },
];

const { useSetPlanMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setPlan: build.mutation({ query: (data) => ({ url: "/dev/plan", method: "post", data }) }),
  }),
});

export function BillingSection({ onClose }) {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const { storeBilling } = useServices();
  const [outcome, setOutcome] = useState(storeBilling.getOutcome);
  const [setPlan, { error }] = useSetPlanMutation();

  function changeOutcome(nextOutcome) {
    storeBilling.setOutcome(nextOutcome);
    setOutcome(nextOutcome);
  }

  async function applyPreset(body) {
    const { data } = await setPlan(body);
    if (!data) return;
    dispatch(userUpdated(data));
    onClose();
  }

  if (user?.role !== "owner") return null;
  return (
    <>
      <SectionHeader title="Next fake purchase" />
      <ChipRow
        label="Purchase outcome"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={changeOutcome}
      />
      <ErrorBanner error={error} />
      <ListCard>
        <ListRow
          icon="check-decagram-outline"
          title="Approve pending purchases"
          onPress={() => storeBilling.approvePendingPurchases().then(onClose)}
        />
        {PLAN_PRESETS.map(({ title, body }) => (
          <ListRow
            key={title}
            icon="star-four-points-outline"
            title={title}
            onPress={() => applyPreset(body)}
          />
        ))}
      </ListCard>
    </>
  );
}
