import { ActivityScreen } from "../../screens/activity/ActivityScreen";
import { RequestFormScreen } from "../../screens/owner/requestForm/RequestFormScreen";
import { RequestDetailScreen } from "../../screens/owner/requests/RequestDetailScreen";
import { RequestsScreen } from "../../screens/owner/requests/RequestsScreen";
import { ProAccountScreen } from "../../screens/pro/account/ProAccountScreen";
import { ProProfileScreen } from "../../screens/pro/account/ProProfileScreen";
import { InboxScreen } from "../../screens/pro/inbox/InboxScreen";
import { JobsScreen } from "../../screens/pro/jobs/JobsScreen";
import { CompleteJobScreen } from "../../screens/pro/request/CompleteJobScreen";
import { ProRequestScreen } from "../../screens/pro/request/ProRequestScreen";
import { QuoteFormScreen } from "../../screens/pro/request/QuoteFormScreen";

const activityRoute = { name: "Activity", component: ActivityScreen, path: "activity" };

export const requestRoutes = {
  owner: [
    activityRoute,
    { name: "Requests", component: RequestsScreen, path: "requests" },
    { name: "RequestForm", component: RequestFormScreen },
    { name: "RequestDetail", component: RequestDetailScreen, path: "requests/:requestId" },
  ],
  proTabs: [
    { name: "Inbox", component: InboxScreen, path: "inbox" },
    { name: "Jobs", component: JobsScreen, path: "jobs" },
    { name: "ProAccount", component: ProAccountScreen, path: "account" },
  ],
  pro: [
    activityRoute,
    { name: "RequestDetail", component: ProRequestScreen, path: "requests/:requestId" },
    { name: "QuoteForm", component: QuoteFormScreen },
    { name: "CompleteJob", component: CompleteJobScreen },
    { name: "ProProfile", component: ProProfileScreen, path: "account/business" },
  ],
};
