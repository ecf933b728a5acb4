import * as Location from "expo-location";

export const location = {
  /** Resolves to `{lat, lng}`, or null when permission is denied or no position is available. */
  async getPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
      return null;
    }
    try {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
      });
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return null;
    }
  },
};
