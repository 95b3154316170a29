import { Mails } from "lucide-react-native";
import { ScrollView, Text, View } from "react-native";
import Hero from "../../components/Hero";
import MainButton from "../../components/MainButton";
import Screen from "../../components/Screen";
import { t } from "../../i18n";

const WelcomeScreen = ({ navigation }) => (
  <Screen gradient>
    <ScrollView contentContainerClassName="w-full max-w-[440px] grow justify-center gap-10 self-center px-6 py-8">
      <View className="grow justify-center md:grow-0">
        <Hero icon={Mails} size={124} title={t("common.appName")} line={t("welcome.line")} />
      </View>
      <View className="gap-4">
        <MainButton label={t("account.add")} onPress={() => navigation.navigate("Account")} />
        <Text className="text-center text-[13px] text-quiet">{t("welcome.servers")}</Text>
      </View>
    </ScrollView>
  </Screen>
);

export default WelcomeScreen;
