export const TRADE_ICONS = {
  plumbing: "pipe-leak",
  electrical: "lightning-bolt",
  hvac: "hvac",
  appliance: "washing-machine",
  roofing: "home-roof",
  handyman: "hammer-screwdriver",
  windows_doors: "window-closed-variant",
  structural: "wall",
  waterproofing: "water-alert-outline",
  pest_control: "bug-outline",
};
