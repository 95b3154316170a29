import { ActivityIndicator } from "react-native";
import { t } from "../i18n";
import tokens from "../theme/tokens.json";

const Spinner = () => (
  <ActivityIndicator color={tokens.accent} aria-label={t("reading.loading")} style={{ padding: 16 }} />
);

export default Spinner;
