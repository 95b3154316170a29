import { SquarePen } from "lucide-react-native";
import { Text, View } from "react-native";
import { t } from "../../i18n";
import Avatar from "../Avatar";
import IconAction from "../IconAction";
import ScreenHeader from "../ScreenHeader";

const PersonHeader = ({ person, onWrite }) => {
  if (!person) return <ScreenHeader title="" />;
  const name = person.name || person.email || t("common.unknownSender");

  return (
    <>
      <ScreenHeader
        title={name}
        right={
          person.canWrite && (
            <IconAction icon={SquarePen} label={t("person.write", { name })} onPress={onWrite} />
          )
        }
      />
      <View className="mx-4 flex-row items-center gap-3 border-b border-divider pb-3">
        <Avatar name={name} size={48} />
        <Text selectable className="flex-1 text-[14px] leading-[20px] text-normal">
          {person.emails.join("\n")}
        </Text>
      </View>
    </>
  );
};

export default PersonHeader;
