import path from "node:path";
import { Eta } from "eta";
import QRCode from "qrcode";
import { describePassport } from "../describePassport.js";
import { iconPaths } from "../iconPaths.js";
import { fontFiles } from "../theme.js";

const eta = new Eta({ views: import.meta.dirname, cache: true });

/** The path of each file that the pages load from /passport/assets/, by its name there. */
export const pageAssets = new Map(
  Object.entries({
    "theme.css": path.join(import.meta.dirname, "theme.css"),
    "base.css": path.join(import.meta.dirname, "base.css"),
    "passport.css": path.join(import.meta.dirname, "passport.css"),
    "medium.ttf": fontFiles.medium,
    "bold.ttf": fontFiles.bold,
    "extra-bold.ttf": fontFiles.extraBold,
  }),
);

const CODE_PROMPT = {
  tone: "neutral",
  icon: "authentic",
  title: "Verify a Home Passport",
  message: "Enter the 8-character code that the owner shared with you.",
};

const PROBLEMS_BY_STATUS = {
  404: {
    tone: "warning",
    icon: "altered",
    title: "We couldn't find that passport",
    message: "Check the code and try again. It has 8 letters and numbers.",
  },
  410: {
    tone: "neutral",
    icon: "link",
    title: "This link has expired",
    message: "Ask the owner for a new link, or enter another code.",
  },
  429: {
    tone: "warning",
    icon: "waiting",
    title: "Too many tries",
    message: "Wait a few minutes, then try again.",
  },
};

export async function renderPassportPage(passport) {
  const qrCodeSvg = await QRCode.toString(passport.link.url, { type: "svg", margin: 2 });
  const qrCodeUrl = `data:image/svg+xml,${encodeURIComponent(qrCodeSvg)}`;
  return eta.render("passport", { ...describePassport(passport), qrCodeUrl, iconPaths });
}

export function renderCodePage() {
  return eta.render("codeForm", { ...CODE_PROMPT, code: "", iconPaths });
}

export function hasProblemPage(status) {
  return status in PROBLEMS_BY_STATUS;
}

/** Renders the code form under an explanation of `status`. A mistyped `code` stays in the field. */
export function renderProblemPage(status, code) {
  const problem = PROBLEMS_BY_STATUS[status];
  return eta.render("codeForm", { ...problem, code: status === 410 ? "" : code, iconPaths });
}
