import { detectHazards } from "@homestamp/domain/hazards";
import { choosePaymentSource } from "@homestamp/domain/plan";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useSelector } from "react-redux";

import { useServices } from "../../../context/ServicesContext";
import { useCreateDiagnosisMutation } from "../../../store/diagnosis/diagnosisApi";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { selectUser } from "../../../store/session/sessionSlice";
import { isPaymentRequired, usePurchasePrompt } from "./usePurchasePrompt";

export function useDiagnosisForm() {
  const navigation = useNavigation();
  const { createId } = useServices();
  const user = useSelector(selectUser);
  const homeId = useSelector(selectCurrentHomeId);
  const promptPurchase = usePurchasePrompt();
  const [createDiagnosis, request] = useCreateDiagnosisMutation();
  // A retry reuses the id, so a request whose reply was lost is not charged twice.
  const [id, setId] = useState(createId);

  const { control, handleSubmit, reset } = useForm({ defaultValues: { photos: [], text: "" } });
  const text = useWatch({ control, name: "text" });
  const hazards = useMemo(() => detectHazards(text), [text]);

  async function sendDiagnosis(values) {
    const { data, error } = await createDiagnosis({ id, homeId, ...values });
    if (isPaymentRequired(error)) promptPurchase(error.details.hazards);
    if (!data) return;
    reset();
    setId(createId());
    navigation.navigate("Diagnosis", { diagnosisId: data.id });
  }

  function submitProblem() {
    // After an error only the server knows whether this id was already paid for.
    if (!choosePaymentSource(user) && !request.isError) return promptPurchase(hazards);
    return handleSubmit(sendDiagnosis)();
  }

  return { control, hazards, submitProblem, isDiagnosing: request.isLoading, error: request.error };
}
