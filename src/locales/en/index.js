import commonText from "./common.json";
import entriesText from "./entries.json";
import photosText from "./photos.json";
import syncText from "./sync.json";
import timelineText from "./timeline.json";

export const en = {
  common: commonText,
  entries: entriesText,
  photos: photosText,
  sync: syncText,
  timeline: timelineText,
};
