/** Data: `{homeId}`. */
export const deleteHomePhotosJob = {
  name: "delete-home-photos",
  run: ({ photoStorage }, { homeId }) => photoStorage.deleteHome(homeId),
};
