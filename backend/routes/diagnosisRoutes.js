import { Router } from "express";
import { createDiagnosisController } from "../controllers/diagnosisController.js";
import { limitRate } from "../middleware/limitRate.js";

// Plus and failed diagnoses use no quota, but each one occupies the model server or the OCR thread.
const DIAGNOSIS_LIMIT = { name: "diagnoses", count: 300, windowSeconds: 60 * 60 };

export function createDiagnosisRoutes(dependencies) {
  const controller = createDiagnosisController(dependencies);
  return Router()
    .get("/diagnoses", controller.listDiagnoses)
    .post("/diagnoses", limitRate(dependencies, DIAGNOSIS_LIMIT), controller.createDiagnosis)
    .get("/diagnoses/:id", controller.getDiagnosis)
    .patch("/diagnoses/:id", controller.switchIssue)
    .post("/diagnoses/:id/answers", controller.answerQuestion);
}
