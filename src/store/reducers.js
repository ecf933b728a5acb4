import { agentReducer } from "./agent/agentSlice";
import { billingReducer } from "./billing/billingSlice";
import { deviceReducer } from "./device/deviceSlice";
import { onboardingReducer } from "./onboarding/onboardingSlice";
import { recordReducer } from "./record/recordSlice";
import { sessionReducer } from "./session/sessionSlice";
import { settingsReducer } from "./settings/settingsSlice";
import { syncQueueReducer } from "./syncQueue/syncQueueSlice";

export const reducers = {
  agent: agentReducer,
  billing: billingReducer,
  device: deviceReducer,
  onboarding: onboardingReducer,
  record: recordReducer,
  session: sessionReducer,
  settings: settingsReducer,
  syncQueue: syncQueueReducer,
};
