import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { LayoutGrid, List, MessagesSquare } from "lucide-react-native";
import { Text } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import AttachmentGridTab from "./AttachmentGridTab";
import AttachmentListTab from "./AttachmentListTab";
import MessagesTab from "./MessagesTab";

const Tab = createBottomTabNavigator();

const TABS = [
  { name: "Messages", component: MessagesTab, label: "person.messages", Icon: MessagesSquare },
  { name: "AttachmentList", component: AttachmentListTab, label: "person.list", Icon: List },
  { name: "AttachmentGrid", component: AttachmentGridTab, label: "person.grid", Icon: LayoutGrid },
];

const SCREEN_OPTIONS = {
  headerShown: false,
  sceneStyle: { backgroundColor: tokens.background },
  tabBarActiveTintColor: tokens.accent,
  tabBarInactiveTintColor: tokens.normal,
  tabBarLabelPosition: "below-icon",
  tabBarLabel: ({ color, children }) => (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ color, fontSize: 11, fontWeight: "600", minWidth: 100, textAlign: "center" }}
    >
      {children}
    </Text>
  ),
};

const BAR_HEIGHT = 66;
const BAR = {
  position: "absolute",
  marginHorizontal: 8,
  paddingTop: 6,
  borderTopWidth: 0,
  borderTopLeftRadius: 24,
  borderTopRightRadius: 24,
  backgroundColor: tokens.tabBar,
};

/** The screen around the tabs keeps clear of the sides. */
const NO_SIDE_INSETS = { left: 0, right: 0 };

const PersonTabs = ({ personId }) => {
  const tabBarStyle = { ...BAR, height: BAR_HEIGHT + useSafeAreaInsets().bottom };

  return (
    <Tab.Navigator
      backBehavior="none"
      safeAreaInsets={NO_SIDE_INSETS}
      screenOptions={{ ...SCREEN_OPTIONS, tabBarStyle }}
    >
      {TABS.map(({ name, component, label, Icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{ personId }}
          options={{
            title: t(label),
            tabBarAccessibilityLabel: t(label),
            tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default PersonTabs;
