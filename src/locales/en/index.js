import accountText from "./account.json";
import activityText from "./activity.json";
import agentText from "./agent.json";
import authText from "./auth.json";
import billingText from "./billing.json";
import commonText from "./common.json";
import diagnosisText from "./diagnosis.json";
import entriesText from "./entries.json";
import exportText from "./export.json";
import guidesText from "./guides.json";
import homeText from "./home.json";
import homeFactsText from "./homeFacts.json";
import importText from "./import.json";
import missingText from "./missing.json";
import onboardingText from "./onboarding.json";
import passportText from "./passport.json";
import photosText from "./photos.json";
import prosText from "./pros.json";
import readingText from "./reading.json";
import remindersText from "./reminders.json";
import requestsText from "./requests.json";
import scoreText from "./score.json";
import spendingText from "./spending.json";
import syncText from "./sync.json";
import systemsText from "./systems.json";
import tasksText from "./tasks.json";
import timelineText from "./timeline.json";
import transfersText from "./transfers.json";
import verifyText from "./verify.json";

export const en = {
  account: accountText,
  activity: activityText,
  agent: agentText,
  auth: authText,
  billing: billingText,
  common: commonText,
  diagnosis: diagnosisText,
  entries: entriesText,
  export: exportText,
  guides: guidesText,
  home: homeText,
  homeFacts: homeFactsText,
  import: importText,
  missing: missingText,
  onboarding: onboardingText,
  passport: passportText,
  photos: photosText,
  pros: prosText,
  reading: readingText,
  reminders: remindersText,
  requests: requestsText,
  score: scoreText,
  spending: spendingText,
  sync: syncText,
  systems: systemsText,
  tasks: tasksText,
  timeline: timelineText,
  transfers: transfersText,
  verify: verifyText,
};
