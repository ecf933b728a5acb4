import { EntryDetailScreen } from "../../screens/owner/entry/EntryDetailScreen";
import { EntryFormScreen } from "../../screens/owner/entry/EntryFormScreen";
import { PhotoViewerScreen } from "../../screens/owner/entry/PhotoViewerScreen";
import { SyncStatusScreen } from "../../screens/owner/sync/SyncStatusScreen";
import { TimelineScreen } from "../../screens/owner/timeline/TimelineScreen";

const photoViewerRoute = {
  name: "PhotoViewer",
  component: PhotoViewerScreen,
  // From iOS 26 a swipe anywhere goes back by default, which would take over panning and paging.
  options: { fullScreenGestureEnabled: false },
};

export const recordRoutes = {
  guest: [photoViewerRoute],
  ownerTabs: [{ name: "Timeline", component: TimelineScreen, path: "timeline" }],
  owner: [
    { name: "EntryForm", component: EntryFormScreen },
    { name: "EntryDetail", component: EntryDetailScreen, path: "entries/:entryId" },
    { name: "SyncStatus", component: SyncStatusScreen, path: "sync" },
    photoViewerRoute,
  ],
  pro: [photoViewerRoute],
};
