import { useEffect, useState } from "react";
import { blobAt } from "./files.web";

/** The browser's own viewer. The type is forced, so a page of HTML that calls itself a PDF never runs. */
const PdfView = ({ uri, label, onError }) => {
  const [source, setSource] = useState(null);

  useEffect(() => {
    const typed = blobAt(uri).then((blob) =>
      URL.createObjectURL(blob.slice(0, blob.size, "application/pdf")),
    );
    typed.then(setSource, onError);
    return () => void typed.then(URL.revokeObjectURL, () => {});
  }, [uri, onError]);

  return (
    source && (
      <iframe
        title={label}
        src={`${source}#navpanes=0&view=FitH`}
        style={{ flex: 1, border: 0, width: "100%" }}
      />
    )
  );
};

export default PdfView;
