import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components";
import { colors, textVariants } from "../theme";
import { TAB_ROUTES } from "./routes";

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

function getTabOptions(name, icon) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />,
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
      {TAB_ROUTES.map(({ name, icon, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} options={getTabOptions(name, icon)} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 3 },
  label: { ...textVariants.small, fontWeight: "normal", marginHorizontal: -5 },
});
