import { getButton, getField, openTab } from "./actions";

export const LEAK_TEXT = "Water drips from the U-bend under the kitchen sink when it drains";
export const LEAK_ISSUE = /^Leaking sink/;

const SINK_TRAP_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900">
  <rect width="900" height="900" fill="#8a6a4f"/><rect y="760" width="900" height="140" fill="#b7946f"/>
  <path d="M60 0h560v40a110 110 0 0 1-110 110H170A110 110 0 0 1 60 40z" fill="#c5cad1"/>
  <path d="M340 150v340a115 115 0 0 0 230 0v-60q0-70 70-70h260" fill="none" stroke="#f6f4ee" stroke-width="84"/>
  <path d="M284 400h112M514 470h112" stroke="#d9d5ca" stroke-width="52"/>
  <path d="M455 665q-42 62 0 66q42-4 0-66" fill="#8fd0f5"/><ellipse cx="455" cy="820" rx="170" ry="30" fill="#8fd0f5"/>
</svg>`;

/** Changes the plan on the server, and reloads so that the app shows it. */
export async function openDiagnoseTab(page, owner, plan = {}) {
  await owner.api.post("/dev/plan", { plan: "free", ...plan });
  await page.goto("/");
  await openTab(page, "Diagnose");
}

export async function addSinkPhoto(page) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Library").click();
  const file = {
    name: "sink.svg",
    mimeType: "image/svg+xml",
    buffer: Buffer.from(SINK_TRAP_DRAWING),
  };
  await (await chooser).setFiles(file);
  await getButton(page, /^Remove photo/).waitFor();
}

export function describeProblem(page, text) {
  return getField(page, "What did you notice? (optional)").fill(text);
}

export async function submitProblem(page, text) {
  await describeProblem(page, text);
  await getButton(page, "Diagnose").click();
}

export function setPurchaseOutcome(page, outcome) {
  return page.evaluate((value) => globalThis.devServices.storeBilling.setOutcome(value), outcome);
}
