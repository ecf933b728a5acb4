import { Camera, CameraView } from "expo-camera";

export const camera = {
  Preview: CameraView,

  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
};
