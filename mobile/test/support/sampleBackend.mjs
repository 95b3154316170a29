// The real backend with the sample mailbox. It is a child process, as Jest's phone presets cannot load it.
import { createStandIn } from "../../../server/src/mailbox/memory/index.js";
import { startTestBackend } from "../../../testkit/backend.js";

const sample = createStandIn();
const backend = await startTestBackend({ sample });
process.once("disconnect", () => backend.stop());
process.send({ url: backend.url, login: sample.login });
