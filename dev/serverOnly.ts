// `npm run dev:server`
import { DEV_GUIDE, startDevServer } from "@dev/server";

await startDevServer();
console.log(`\nThe Nefes dev server is ready.\n\n${DEV_GUIDE}`);
