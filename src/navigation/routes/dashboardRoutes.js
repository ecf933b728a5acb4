import { HomeDetailsScreen } from "../../screens/owner/home/HomeDetailsScreen";
import { HomeScreen } from "../../screens/owner/home/HomeScreen";
import { RemindersScreen } from "../../screens/owner/reminders/RemindersScreen";
import { ScoreBreakdownScreen } from "../../screens/owner/score/ScoreBreakdownScreen";
import { SpendingScreen } from "../../screens/owner/spending/SpendingScreen";

export const dashboardRoutes = {
  ownerTabs: [{ name: "Home", component: HomeScreen, path: "home" }],
  owner: [
    { name: "ScoreBreakdown", component: ScoreBreakdownScreen, path: "score" },
    { name: "HomeDetails", component: HomeDetailsScreen },
    { name: "Spending", component: SpendingScreen, path: "spending" },
    { name: "Reminders", component: RemindersScreen, path: "reminders" },
  ],
};
