import { AddressEntryScreen } from "../../screens/onboarding/AddressEntryScreen";
import { HomeSetupScreen } from "../../screens/onboarding/HomeSetupScreen";
import { PrefillReviewScreen } from "../../screens/onboarding/PrefillReviewScreen";

const draftRoutes = [
  { name: "AddressEntry", component: AddressEntryScreen, path: "address" },
  { name: "PrefillReview", component: PrefillReviewScreen, path: "address/review" },
];

export const onboardingRoutes = {
  guest: draftRoutes,
  owner: [...draftRoutes, { name: "HomeSetup", component: HomeSetupScreen, path: "setup" }],
};
