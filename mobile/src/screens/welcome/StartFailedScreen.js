import { CircleAlert } from "lucide-react-native";
import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import { t } from "../../i18n";

const StartFailedScreen = ({ error }) => (
  <Screen gradient>
    <View role="alert" className="flex-1 justify-center">
      <EmptyState icon={CircleAlert} title={t("start.failed")} hint={error.message} />
    </View>
  </Screen>
);

export default StartFailedScreen;
