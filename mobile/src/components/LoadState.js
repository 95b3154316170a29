import { View } from "react-native";
import ErrorNotice from "./ErrorNotice";
import Spinner from "./Spinner";

/** Stands in for content that is not there yet: a spinner, or the error with Retry. */
const LoadState = ({ error, onRetry }) =>
  error ? (
    <View className="p-4">
      <ErrorNotice error={error} onRetry={onRetry} />
    </View>
  ) : (
    <Spinner />
  );

export default LoadState;
