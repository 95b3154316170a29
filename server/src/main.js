import { runBackend } from "./runBackend.js";

const { url } = await runBackend();

if (process.send) process.send({ url });
else console.log(`The Grouped Mail backend is at ${url}`);
