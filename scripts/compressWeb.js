// Writes a Brotli and a gzip copy beside each script and font of the web build, for the server to send.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const names = await readdir("dist/web", { recursive: true });
await Promise.all(
  names
    .filter((name) => /\.(js|css|ttf)$/.test(name))
    .map(async (name) => {
      const path = `dist/web/${name}`;
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
    }),
);
