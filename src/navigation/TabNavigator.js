import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components";
import { colors, textVariants } from "../theme";
import { FEATURE_ROUTES } from "./featureRoutes";

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Estimates: "document-text",
  Invoices: "receipt",
  Contracts: "calendar",
  Library: "pricetags",
  More: "grid",
};

const FEATURE_TABS = FEATURE_ROUTES.flatMap((routes) => routes.tab ?? []);
const ORDERED_TABS = Object.keys(TAB_ICONS).flatMap((name) => FEATURE_TABS.filter((tab) => tab.name === name));

function getTabOptions(name) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
    ),
  };
}

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.green,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelStyle: styles.label,
    tabBarLabelPosition: "below-icon",
    tabBarAllowFontScaling: false,
    tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {ORDERED_TABS.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} options={getTabOptions(tab.name)} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 3 },
  label: { ...textVariants.small, fontWeight: "normal", marginHorizontal: -5 },
});
