/** A browser opens the device's own camera app, so there is no viewfinder to show. */
export default function CameraHost() {
  return null;
}
