import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";
import { useDispatch } from "react-redux";
import { useLookUpAddressMutation } from "../../store/onboarding/addressApi";
import { draftSaved } from "../../store/onboarding/onboardingSlice";

const EMPTY_FACTS = {
  yearBuilt: null,
  sqft: null,
  beds: null,
  baths: null,
  heating: null,
  roofYear: null,
  hvacYear: null,
};

function createDraftFromRecord({ address, source, lat, lng, ...publicFacts }) {
  return { ...EMPTY_FACTS, ...publicFacts, address, source, publicFacts, hasPublicRecord: true };
}

function createEmptyDraft(address) {
  return { ...EMPTY_FACTS, address, source: null, publicFacts: {}, hasPublicRecord: false };
}

/** Returns `{locatedAddress, suggestions}` when `error` says that there is no public record. */
const getMiss = (error) => (error?.code === "address_not_found" ? error.details : null);

/** Looks an address up and opens Prefill Review, unless the user has a choice to make first. */
export function useAddressLookup() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [requestLookup, { error, isLoading, originalArgs, reset }] = useLookUpAddressMutation();

  function reviewDraft(draft) {
    Keyboard.dismiss();
    dispatch(draftSaved(draft));
    navigation.navigate("PrefillReview");
  }

  function enterManually(address) {
    reviewDraft(createEmptyDraft(address));
  }

  async function lookUpAddress(address) {
    const result = await requestLookup(address);
    const miss = getMiss(result.error);
    if (result.data) {
      reviewDraft(createDraftFromRecord(result.data));
    } else if (miss?.locatedAddress && miss.suggestions.length === 0) {
      enterManually(miss.locatedAddress);
    }
  }

  const miss = getMiss(error);
  return {
    lookUpAddress,
    enterManually,
    retry: () => lookUpAddress(originalArgs),
    reset,
    isLoading,
    miss,
    error: miss ? null : error,
  };
}
