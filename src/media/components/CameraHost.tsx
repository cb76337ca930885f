import { viewfinderState } from "@/media/camera";
import Viewfinder from "@/media/components/Viewfinder";
import { useSnapshot } from "valtio";

export default function CameraHost() {
  const { request } = useSnapshot(viewfinderState);
  return request && <Viewfinder {...request} />;
}
