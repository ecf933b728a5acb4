import { getYear } from "@homestamp/domain/dates";
import { calculateDraftScore } from "@homestamp/domain/score";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import {
  Badge,
  Banner,
  Button,
  FieldMessage,
  Screen,
  SectionHeader,
  YearField,
} from "../../components/common";
import { DraftScorePanel } from "../../components/home/DraftScorePanel";
import { omitInvalidFacts } from "../../components/home/factRanges";
import { HomeFactsFields } from "../../components/home/HomeFactsFields";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { selectToday } from "../../store/device/deviceSlice";
import { draftSaved } from "../../store/onboarding/onboardingSlice";

function calculateHvacGain(draft, today) {
  const bestScore = calculateDraftScore({ ...draft, hvacYear: getYear(today) }, today).score;
  return bestScore - calculateDraftScore(draft, today).score;
}

function listUnchangedFacts(draft) {
  const { publicFacts } = draft;
  return Object.keys(publicFacts).filter(
    (name) => draft[name] !== null && draft[name] === publicFacts[name],
  );
}

/** Stores each edit in the draft, so that the score follows it and a restart keeps it. */
export function PrefillForm({ draft, note, onContinue }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const { control, handleSubmit, subscribe } = useForm({ defaultValues: draft, mode: "onTouched" });
  const { source, hasPublicRecord } = draft;
  const hvacGain = draft.hvacYear === null ? calculateHvacGain(draft, today) : 0;
  const gainText = hvacGain > 0 ? t("onboarding.prefill.gain", { count: hvacGain }) : undefined;
  const isCompact = useIsCompactLayout();

  useEffect(() => {
    function saveDraft({ values, type }) {
      if (type === "change") {
        dispatch(draftSaved(omitInvalidFacts(values, getYear(today))));
      }
    }
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [dispatch, subscribe, today]);

  return (
    <Screen
      title={t("onboarding.prefill.title")}
      right={source?.isSample && <Badge label={t("onboarding.prefill.sample")} />}
      footer={<Button label={t("common.continue")} onPress={handleSubmit(onContinue)} />}
    >
      <DraftScorePanel draft={draft} />
      {!hasPublicRecord && <Banner message={t("onboarding.prefill.noRecord")} />}
      <SectionHeader
        title={t(
          hasPublicRecord ? "onboarding.prefill.publicRecords" : "onboarding.prefill.manual",
        )}
      />
      <HomeFactsFields control={control} hasRoofYear checkedNames={listUnchangedFacts(draft)} />
      {hasPublicRecord && (
        <>
          <FieldMessage hint={t("onboarding.prefill.source", { name: source.name })} />
          <SectionHeader title={t("onboarding.prefill.addMore")} />
        </>
      )}
      <YearField
        control={control}
        name="hvacYear"
        label={t("homeFacts.hvacYear")}
        hint={isCompact ? gainText : undefined}
        right={!isCompact && gainText && <Badge tone="success" label={gainText} />}
      />
      <FieldMessage hint={note} />
    </Screen>
  );
}
