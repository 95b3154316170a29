import { CircleAlert } from "lucide-react-native";
import { t } from "../i18n";
import { errorDetail } from "../utils/errorDetail";
import Callout from "./Callout";
import TextButton from "./TextButton";

/** One of the mail client's errors, with the server's own text beneath. Nothing when there is no error. */
const ErrorNotice = ({ error, onRetry, retryLabel = t("common.retry") }) =>
  error ? (
    <Callout icon={CircleAlert} tone="error" message={error.message} detail={errorDetail(error)}>
      {onRetry && <TextButton label={retryLabel} onPress={() => onRetry()} />}
    </Callout>
  ) : null;

export default ErrorNotice;
