import { DiagnoseScreen } from "../../screens/owner/diagnosis/DiagnoseScreen";
import { DiagnosisHistoryScreen } from "../../screens/owner/diagnosis/DiagnosisHistoryScreen";
import { DiagnosisScreen } from "../../screens/owner/diagnosis/DiagnosisScreen";

export const diagnosisRoutes = {
  ownerTabs: [{ name: "Diagnose", component: DiagnoseScreen, path: "diagnose" }],
  owner: [
    { name: "DiagnosisHistory", component: DiagnosisHistoryScreen, path: "diagnoses" },
    { name: "Diagnosis", component: DiagnosisScreen, path: "diagnoses/:diagnosisId" },
  ],
};
