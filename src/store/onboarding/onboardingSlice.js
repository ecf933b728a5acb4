import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { createMajorSystems } from "@homestamp/domain/systemTypes";
import { createSlice } from "@reduxjs/toolkit";

import { deviceStateRestored } from "../persistence/persistenceActions";
import { pickFields } from "../record/fieldChanges";
import { sessionEnded } from "../session/sessionSlice";

// `newHome` is the body of POST /homes. It is built once, so that a retry repeats the same ids.
const initialState = { draft: null, newHome: null, error: null };

const onboardingSlice = createSlice({
  name: "onboarding",
  initialState,
  reducers: {
    draftSaved: (_state, { payload: draft }) => ({ ...initialState, draft }),
    draftSubmitted: (state, { payload: newHome }) => ({ ...state, newHome, error: null }),
    draftRejected: (state, { payload: error }) => ({ ...state, newHome: null, error }),
    draftUploaded: () => initialState,
    draftDiscarded: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(deviceStateRestored, (state, { payload }) => payload.onboarding ?? state)
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectDraft: (state) => state.draft,
    selectDraftError: (state) => state.error,
    selectNewHome: (state) => state.newHome,
    selectDraftUploadStatus(state) {
      if (state.error) return "rejected";
      if (state.newHome) return "uploading";
      return state.draft ? "editing" : "none";
    },
  },
});

export const onboardingReducer = onboardingSlice.reducer;
export const { draftSaved, draftSubmitted, draftRejected, draftUploaded, draftDiscarded } =
  onboardingSlice.actions;
export const { selectDraft, selectDraftError, selectNewHome, selectDraftUploadStatus } =
  onboardingSlice.selectors;

/** Marks the draft as finished. The sync loop uploads it once an owner is signed in. */
export function submitDraft() {
  return (dispatch, getState, { services }) => {
    const draft = selectDraft(getState());
    const facts = pickFields(draft, ["address", ...EDITABLE_FIELD_NAMES.home]);
    const systems = createMajorSystems(draft).map((system) => ({
      ...system,
      id: services.createId(),
    }));
    dispatch(draftSubmitted({ id: services.createId(), ...facts, systems }));
  };
}
