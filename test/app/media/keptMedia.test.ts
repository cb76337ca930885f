import { dropAllKeptMedia, dropKeptMedia, keepMedia, localFilesOf } from "@/media/keptMedia";
import { beforeEach, expect, test } from "@jest/globals";
import { disk } from "expo-file-system";
import { Image } from "expo-image";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-file-system", () => {
  const disk = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get within() {
      return [...disk.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.within.length > 0;
    }
    create() {}
    copy = async (to) => disk.set(to.uri, disk.get(this.uri));
    delete = () => this.within.forEach((uri) => disk.delete(uri));
  }
  return { disk, File: Entry, Directory: Entry, Paths: { document: "documents" } };
});

const VIDEO = {
  id: "v",
  kind: "video",
  durationS: 3,
  files: { uri: "cache/v.mov", posterUri: "cache/p.jpg" },
};

beforeEach(() => {
  disk.clear();
  disk.set("cache/v.mov", "frames").set("cache/p.jpg", "poster");
});

test("a kept video outlasts the cache and a restart, until it is dropped", async () => {
  const kept = JSON.parse(JSON.stringify(await keepMedia("deniz", VIDEO)));
  for (const uri of Object.values(VIDEO.files)) disk.delete(uri);
  const { uri, posterUri } = await localFilesOf(await keepMedia("deniz", kept));
  expect([disk.get(uri), disk.get(posterUri)]).toEqual(["frames", "poster"]);

  await dropKeptMedia(kept);
  expect(disk.size).toBe(0);
  await expect(localFilesOf(kept)).rejects.toMatchObject({ code: "media_unavailable" });
});

test("clearing one member's files leaves another's", async () => {
  const [mine, theirs] = [await keepMedia("deniz", VIDEO), await keepMedia("ece", VIDEO)];
  await dropAllKeptMedia("deniz");
  await expect(localFilesOf(mine)).rejects.toMatchObject({ code: "media_unavailable" });
  expect(await localFilesOf(theirs)).toMatchObject({ uri: "documents/media/ece/v.mp4" });
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
