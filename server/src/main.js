import { startBackend } from "./backend.js";

const backend = await startBackend({ env: process.env }).catch((error) => {
  console.error(`The backend could not start. ${error.message}`);
  process.exit(1);
});

const stop = () => backend.close().finally(() => process.exit());
// "disconnect" comes when a parent that forked this process has gone.
for (const event of ["SIGINT", "SIGTERM", "disconnect"]) process.once(event, stop);

if (process.send) process.send({ url: backend.url });
else console.log(`The Grouped Mail backend is at ${backend.url}`);
