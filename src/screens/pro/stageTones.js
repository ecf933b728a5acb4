export const STAGE_TONES = {
  quoted: "accent",
  scheduled: "primary",
  completed: "success",
  declined: "neutral",
  lost: "neutral",
  cancelled: "neutral",
};
