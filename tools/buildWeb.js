/** `node tools/buildWeb.js [OUT_DIR]` installs what is missing and builds the web version if it is stale. */
import { ensureWebBuild } from "./setup/expoExport.js";
import { ensureNpmPackages } from "./setup/packages.js";

ensureNpmPackages();
ensureWebBuild(process.argv[2]);
