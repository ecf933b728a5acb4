export const HEATING_TYPES = [
  "forced_air",
  "heat_pump",
  "hot_water",
  "steam",
  "electric",
  "wall_unit",
  "other",
];
