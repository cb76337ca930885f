import type { MemberClient } from "@dev/apiClient";
import { underwaterScene } from "@dev/samples/underwaterScene";
import type { Media } from "@domain/media/api";
import sharp from "sharp";

/** A sample photo as a JPEG. The same seed gives the same picture. */
export function drawPicture(seed: number): Promise<Buffer> {
  return sharp(Buffer.from(underwaterScene(seed)))
    .jpeg({ quality: 90 })
    .toBuffer();
}

export async function uploadPicture(member: MemberClient, seed: number): Promise<Media> {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(await drawPicture(seed))]), "sample.jpg");
  return member.post<Media>("/media", form);
}
