const brandColors = {
  primary: "#7C3AED",
  onPrimary: "#FFFFFF",
  heroStart: "#7C3AED",
  heroEnd: "#5B21B6",
  heroTrack: "rgba(255, 255, 255, 0.22)",
  heroAccent: "#BE185D",
  hazard: "#B91C1C",
  ink: "#1F1633",
  raisedShadow: "rgba(91, 33, 182, 0.3)",
};

export const lightColors = {
  ...brandColors,
  background: "#FBFAFF",
  surface: "#FFFFFF",
  outline: "#EADCFB",
  track: "#E9DDFD",
  shadow: "rgba(91, 33, 182, 0.06)",
  scrim: "rgba(15, 13, 26, 0.6)",
  text: "#1F1633",
  textSecondary: "#6B5F82",
  link: "#6D28D9",
  linkContainer: "#F3E8FF",
  accent: "#BE185D",
  accentContainer: "#FCE7F3",
  success: "#15703A",
  successContainer: "#E7F8ED",
  warning: "#9A4708",
  warningContainer: "#FFF3E0",
  error: "#B91C1C",
  errorContainer: "#FEECEC",
};

export const darkColors = {
  ...brandColors,
  background: "#0F0D1A",
  surface: "#1A1726",
  outline: "#2D2640",
  track: "#372D55",
  shadow: "rgba(0, 0, 0, 0.2)",
  scrim: "rgba(0, 0, 0, 0.75)",
  text: "#EEE9F7",
  textSecondary: "#A99FC0",
  link: "#C4B5FD",
  linkContainer: "#2A1F4A",
  accent: "#F9A8D4",
  accentContainer: "#3D1830",
  success: "#4ADE80",
  successContainer: "#0F2E1B",
  warning: "#FBBF24",
  warningContainer: "#35260A",
  error: "#FCA5A5",
  errorContainer: "#3A1414",
};

export const illustrationColors = {
  wall: "#FFFFFF",
  roof: "#F9A8D4",
  window: "#E9DDFD",
  door: "#7C3AED",
  tree: "#C4B5FD",
  seal: "#EC4899",
  ground: "rgba(31, 22, 51, 0.22)",
};

/** For each tone, the theme's color keys of its content and of the container behind it. */
export const tones = {
  primary: { content: "link", container: "linkContainer" },
  accent: { content: "accent", container: "accentContainer" },
  success: { content: "success", container: "successContainer" },
  warning: { content: "warning", container: "warningContainer" },
  error: { content: "error", container: "errorContainer" },
  neutral: { content: "text", container: "surface", border: "outline" },
  onHero: { content: "heroAccent", container: "onPrimary" },
};

/** Returns the background and border colors of a container in the given `tone`. */
export function getToneStyle(colors, tone) {
  const { container, border = container } = tones[tone];
  return { backgroundColor: colors[container], borderColor: colors[border] };
}
