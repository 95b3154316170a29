import { SquarePen } from "lucide-react-native";
import { Text, View } from "react-native";
import { t } from "../../i18n";
import Avatar from "../Avatar";
import IconAction from "../IconAction";
import ScreenHeader from "../ScreenHeader";

const PersonHeader = ({ person, onWrite }) => {
  if (!person) return <ScreenHeader />;
  const name = person.name || person.email || t("common.unknownSender");

  return (
    <>
      <ScreenHeader
        right={
          person.canWrite && (
            <IconAction icon={SquarePen} label={t("person.write", { name })} onPress={onWrite} />
          )
        }
      />
      <View className="mx-4 flex-row items-center gap-3.5 border-b border-divider pb-4">
        <Avatar name={name} size={56} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" numberOfLines={2} className="text-[22px] font-bold text-strong">
            {name}
          </Text>
          {person.emails
            .filter((email) => email !== name)
            .map((email) => (
              <Text key={email} selectable className="text-sm text-quiet">
                {email}
              </Text>
            ))}
        </View>
      </View>
    </>
  );
};

export default PersonHeader;
