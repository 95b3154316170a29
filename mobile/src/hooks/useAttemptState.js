import { useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";

/** State for a form's attempt. Its `failure` or `passed` is about the values tried, so an edit clears it. */
export const useAttemptState = () => {
  const { subscribe } = useFormContext();
  const [state, setState] = useState({});

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => setState((last) => (last.failure || last.passed ? {} : last)),
      }),
    [subscribe],
  );

  return [state, setState];
};
