export default function CameraHost() {
  return null;
}
