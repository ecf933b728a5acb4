import accountText from "./account.json";
import authText from "./auth.json";
import billingText from "./billing.json";
import commonText from "./common.json";
import diagnosisText from "./diagnosis.json";
import entriesText from "./entries.json";
import guidesText from "./guides.json";
import homeFactsText from "./homeFacts.json";
import onboardingText from "./onboarding.json";
import photosText from "./photos.json";
import readingText from "./reading.json";
import syncText from "./sync.json";
import timelineText from "./timeline.json";

export const en = {
  account: accountText,
  auth: authText,
  billing: billingText,
  common: commonText,
  diagnosis: diagnosisText,
  entries: entriesText,
  guides: guidesText,
  homeFacts: homeFactsText,
  onboarding: onboardingText,
  photos: photosText,
  reading: readingText,
  sync: syncText,
  timeline: timelineText,
};
