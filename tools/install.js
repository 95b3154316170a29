import { ensureNpmPackages } from "./setup/packages.js";

ensureNpmPackages();
