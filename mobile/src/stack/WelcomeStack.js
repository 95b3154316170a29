import { createNativeStackNavigator } from "@react-navigation/native-stack";
import AccountForm from "../formWrapper/AccountForm";
import WelcomeScreen from "../screens/welcome/WelcomeScreen";

const Stack = createNativeStackNavigator();

const WelcomeStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Account" component={AccountForm} />
  </Stack.Navigator>
);

export default WelcomeStack;
