import { createNativeStackNavigator } from "@react-navigation/native-stack";
import AccountForm from "../formWrapper/AccountForm";
import IdentityForm from "../formWrapper/IdentityForm";
import { useAddressBook } from "../hooks/useAddressBook";
import { useAutoSync } from "../hooks/useAutoSync";
import ConversationScreen from "../screens/conversation/ConversationScreen";
import OutboxScreen from "../screens/outbox/OutboxScreen";
import PeopleScreen from "../screens/people/PeopleScreen";
import PersonScreen from "../screens/person/PersonScreen";
import PreviewScreen from "../screens/preview/PreviewScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";

const Stack = createNativeStackNavigator();

const MailStack = () => {
  useAutoSync();
  useAddressBook();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountForm} />
      <Stack.Screen name="Identity" component={IdentityForm} />
    </Stack.Navigator>
  );
};

export default MailStack;
