import { ensureWebBuild } from "./setup/expoExport.js";

ensureWebBuild(process.argv[2]);
