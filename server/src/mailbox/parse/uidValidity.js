import { ApiError } from "../../core/ApiError.js";

/** UIDs mean something only under the UIDVALIDITY that the caller learnt them with. */
export const checkUidValidity = (expected, uidValidity) => {
  if (expected !== undefined && expected !== uidValidity)
    throw new ApiError("folder_renumbered", { uidValidity });
};
