/**
 * Postal abbreviations of words that end a street name, with or without a type after them. They
 * are not street types, so that "OAK RIDGE" still finds Oak Ridge Road.
 */
export const NAME_ENDINGS_BY_ABBREVIATION = new Map(
  Object.entries({
    BLF: "BLUFF",
    BRG: "BRIDGE",
    BRK: "BROOK",
    CMNS: "COMMONS",
    CRK: "CREEK",
    CRST: "CREST",
    CTR: "CENTER",
    CYN: "CANYON",
    ESTS: "ESTATES",
    EXT: "EXTENSION",
    FRST: "FOREST",
    GLN: "GLEN",
    GRN: "GREEN",
    GRV: "GROVE",
    HBR: "HARBOR",
    HL: "HILL",
    HLS: "HILLS",
    HOLW: "HOLLOW",
    HTS: "HEIGHTS",
    KNL: "KNOLL",
    LK: "LAKE",
    MDW: "MEADOW",
    MDWS: "MEADOWS",
    MNR: "MANOR",
    MTN: "MOUNTAIN",
    PT: "POINT",
    RDG: "RIDGE",
    RIV: "RIVER",
    SPG: "SPRING",
    SPGS: "SPRINGS",
    VLG: "VILLAGE",
    VLY: "VALLEY",
    VW: "VIEW",
  }),
);

const NAME_ENDINGS = new Set([...NAME_ENDINGS_BY_ABBREVIATION].flat());

export function isNameEnding(word) {
  return NAME_ENDINGS.has(word);
}
