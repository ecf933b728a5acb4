/** Shows nothing; `scheduled` holds what a phone would show. */
export const reminders = {
  isPermissionGranted: true,
  scheduled: [],
  hasPermission: async () => reminders.isPermissionGranted,
  requestPermission: async () => reminders.isPermissionGranted,
  async replaceAll(items) {
    reminders.scheduled = items;
  },
  takeLaunchPath: () => null,
  subscribeToOpen: () => () => {},
};
