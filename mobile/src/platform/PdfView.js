import Pdf from "react-native-pdf";
import tokens from "../theme/tokens.json";

const FIT_WIDTH = 0;

const PdfView = ({ uri, label, onLink, onError }) => (
  <Pdf
    source={{ uri }}
    accessibilityLabel={label}
    fitPolicy={FIT_WIDTH}
    trustAllCerts={false}
    onPressLink={onLink}
    onError={onError}
    style={{ flex: 1, backgroundColor: tokens.background }}
  />
);

export default PdfView;
