import { useEffect, useRef, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { cleanAddress, domainOf, isAddress } from "../../../../../common/inputRules.js";
import { useDiscoverSettingsQuery } from "../../../redux/endpoints/accountEndpoints";
import { guessedValues } from "../../../utils/serverFields";

const TYPING_PAUSE_MS = 600;
const LOOKS_COMPLETE = /@.+\.[^.]{2,}$/;

/** Looks up the servers for the form's address, and fills the fields that the user has not set. */
export const useDiscovery = (isEnabled) => {
  const { getValues, setValue, clearErrors } = useFormContext();
  const address = cleanAddress(useWatch({ name: "email" }));
  const canLookUp = isEnabled && isAddress(address);

  const [asked, setAsked] = useState(null);
  const lengthBefore = useRef(0);
  useEffect(() => {
    const wasPasted = address.length - lengthBefore.current > 1;
    lengthBefore.current = address.length;
    if (!LOOKS_COMPLETE.test(address)) return undefined;
    const timer = setTimeout(() => setAsked(address), wasPasted ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [address]);

  // Skipped as soon as the address changes, so that one address's servers never stay for another.
  const isAsked = canLookUp && asked === address;
  const { currentData, error, isFetching, refetch } = useDiscoverSettingsQuery(address, { skip: !isAsked });
  const answer = isAsked ? currentData : undefined;
  const failure = isAsked && !isFetching ? error : undefined;
  const settings = answer?.provider?.unsupported ? undefined : answer?.settings;

  useEffect(() => {
    if (!isEnabled) return;
    for (const [name, value] of Object.entries(guessedValues(getValues(), settings))) {
      setValue(name, value);
      if (value) clearErrors(name);
    }
  }, [isEnabled, settings, getValues, setValue, clearErrors]);

  return {
    domain: domainOf(address),
    provider: answer?.provider,
    error: failure,
    isLooking: isAsked && !answer && !failure,
    isSettled: !canLookUp || Boolean(answer || failure),
    foundNothing: Boolean(answer && !answer.settings && !answer.provider?.unsupported),
    lookUpNow: () => (failure ? refetch() : setAsked(address)),
  };
};
