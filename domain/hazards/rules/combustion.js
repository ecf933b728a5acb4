export const COMBUSTION_RULES = {
  flue_venting_failure: [
    { all: ["backdraft"] },
    { all: ["flue", "detached rust broken blocked leak"], unless: "appliance exhaustFan plumbing" },
    { all: ["flue", "detached rust broken blocked leak scorch", "burner gasAppliance"] },
    { all: ["ventPipe", "detached rust broken blocked", "burner gasAppliance"], within: 14 },
    { all: ["heaterTop", "scorch hotAir"], within: 12, unless: "wire" },
    { all: ["ventPipe", "detached rust", "heaterTop"], within: 12, unless: "wet" },
    { all: ["flue", "deposits soot"], within: 12 },
    { all: ["ventPipe", "deposits", "burner gasAppliance"], within: 12, unless: "wet" },
    { all: ["animal", "burner gasAppliance"], within: 8, unless: "appliance" },
    { all: ["ventPipe", "detached", "loadPath"], within: 10, unless: "wet appliance exhaustFan" },
  ],
  gas_burner_sooting: [
    { all: ["yellow", "flame gasAppliance"], within: 12 },
    { all: ["yellow", "burning", "burner"], within: 5 },
    { all: ["colorChange", "flame", "gas gasAppliance"], within: 10 },
    { all: ["soot", "flame burner gasAppliance cookware"] },
    { all: ["soot", "fireplace airVent"], within: 14, unless: "otherOdor" },
  ],
};
