/** The traditional abbreviations, as in "Cambridge, Mass.", that differ from the postal codes. */
export const STATE_ABBREVIATIONS = {
  ALA: "AL", ARIZ: "AZ", ARK: "AR", CAL: "CA", CALIF: "CA", COLO: "CO", CONN: "CT", DEL: "DE", FLA: "FL", ILL: "IL", IND: "IN", KAN: "KS", MASS: "MA", MICH: "MI", MINN: "MN", MISS: "MS", MONT: "MT", NEB: "NE", NEV: "NV", OKLA: "OK", ORE: "OR", PENN: "PA", TENN: "TN", TEX: "TX", WASH: "WA", WIS: "WI", WISC: "WI", WYO: "WY",
};
