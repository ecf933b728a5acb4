import billingText from "./billing.json";
import commonText from "./common.json";
import diagnosisText from "./diagnosis.json";
import entriesText from "./entries.json";
import guidesText from "./guides.json";
import photosText from "./photos.json";
import syncText from "./sync.json";
import timelineText from "./timeline.json";

export const en = {
  billing: billingText,
  common: commonText,
  diagnosis: diagnosisText,
  entries: entriesText,
  guides: guidesText,
  photos: photosText,
  sync: syncText,
  timeline: timelineText,
};
