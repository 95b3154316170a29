import { useState } from "react";
import { Text, View } from "react-native";
import { t } from "../../i18n";
import TextButton from "../TextButton";

const SHOWN_AT_FIRST = 5;

const spell = ({ name, address }) => (name && name !== address ? `${name} <${address}>` : address);

const AddressLines = ({ message }) => {
  const [showsAll, setShowsAll] = useState(false);
  const { from, to, cc, bcc } = message;
  const lines = Object.entries({ from: from.address ? [{ address: from.address }] : [], to, cc, bcc });
  const isCut = (people) => !showsAll && people.length > SHOWN_AT_FIRST;

  return (
    <View className="items-start gap-0.5">
      {lines
        .filter(([, people]) => people.length > 0)
        .map(([field, people]) => (
          <View key={field} className="flex-row gap-1.5 self-stretch">
            <Text className="min-w-[34px] text-[12px] leading-[17px] text-quiet">
              {t(`conversation.${field}`)}
            </Text>
            <Text selectable className="min-w-0 flex-1 text-[12px] leading-[17px] text-normal">
              {isCut(people)
                ? `${people.slice(0, SHOWN_AT_FIRST).map(spell).join(", ")}, …`
                : people.map(spell).join(", ")}
            </Text>
          </View>
        ))}
      {[to, cc, bcc].some(isCut) && (
        <TextButton label={t("conversation.allRecipients")} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
};

export default AddressLines;
