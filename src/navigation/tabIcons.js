/** In display order. A raised tab is drawn as a filled button above the bar. */
export const TAB_ICONS = {
  Home: { active: "home-variant", inactive: "home-variant-outline" },
  Timeline: { active: "timeline-text", inactive: "timeline-text-outline" },
  Diagnose: { active: "camera", isRaised: true },
  Systems: { active: "water-boiler", inactive: "water-boiler" },
  Passport: { active: "shield-check", inactive: "shield-check-outline" },
  Inbox: { active: "inbox", inactive: "inbox-outline" },
  Jobs: { active: "briefcase", inactive: "briefcase-outline" },
  ProAccount: { active: "account", inactive: "account-outline" },
};
