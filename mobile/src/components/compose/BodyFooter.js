import { useWatch } from "react-hook-form";
import { Text, View } from "react-native";
import { t } from "../../i18n";

/** What is added below the typed text on sending: the identity's signature, and the quoted message. */
const BodyFooter = ({ identities, hasQuote }) => {
  const identityId = useWatch({ name: "identityId" });
  const signature = identities.find(({ id }) => id === identityId)?.signature;

  return (
    <View className="gap-2 px-4 pb-3">
      {Boolean(signature) && <Text className="text-sm text-quiet">{`-- \n${signature}`}</Text>}
      {hasQuote && (
        <Text className="border-l-2 border-quiet pl-2 text-[13px] text-quiet">
          {t("compose.quoteIncluded")}
        </Text>
      )}
    </View>
  );
};

export default BodyFooter;
