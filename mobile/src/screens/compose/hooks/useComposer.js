import { useCallback, useState } from "react";
import ComposeSheet from "../ComposeSheet";

/** A screen's compose sheet: render `sheet` after the screen. Opening another saves the one that was open. */
export const useComposer = ({ inline = false } = {}) => {
  const [request, setRequest] = useState(null);
  const [height, setHeight] = useState(0);
  const close = useCallback(() => setRequest(null), []);

  const sheet = request && (
    <ComposeSheet
      key={JSON.stringify(request)}
      request={request}
      inline={inline}
      onHeight={setHeight}
      onClose={close}
    />
  );
  return { sheet, open: setRequest, height: request ? height : 0 };
};
