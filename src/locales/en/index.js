import commonText from "./common.json";

export const en = {
  common: commonText,
};
