import { agentSaga } from "./agent/agentSaga";
import { billingSaga } from "./billing/billingSaga";
import { deviceSaga } from "./device/deviceSaga";
import { persistenceSaga } from "./persistence/persistenceSaga";
import { remindersSaga } from "./reminders/remindersSaga";
import { sessionSaga } from "./session/sessionSaga";
import { syncQueueSaga } from "./syncQueue/syncQueueSaga";

export const sagas = [
  agentSaga,
  billingSaga,
  deviceSaga,
  persistenceSaga,
  remindersSaga,
  sessionSaga,
  syncQueueSaga,
];
