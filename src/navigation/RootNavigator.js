import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { DatabaseFailureScreen } from "../screens/launch/DatabaseFailureScreen";
import { SetupScreen } from "../screens/setup/SetupScreen";
import { WelcomeScreen } from "../screens/setup/WelcomeScreen";
import { useBusinessProfileQuery } from "../state/useBusinessProfile";
import { colors } from "../theme";
import { BackgroundTasks } from "./BackgroundTasks";
import { STACK_ROUTES } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.green,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
  },
};

const MAIN_ROUTES = [{ name: "Tabs", getComponent: () => TabNavigator }, ...STACK_ROUTES];
const FIRST_RUN_ROUTES = [
  { name: "Welcome", getComponent: () => WelcomeScreen },
  { name: "Setup", getComponent: () => SetupScreen },
  ...STACK_ROUTES.filter(({ name }) => name === "Restore"),
];

export function RootNavigator() {
  const { data: profile, error, refetch } = useBusinessProfileQuery();
  if (profile === undefined) return error ? <DatabaseFailureScreen error={error} onRetry={refetch} /> : null;

  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} onReady={() => SplashScreen.hide()}>
      {/* The key discards the first-run history, which can end on Restore, once a profile exists. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={profile ? "main" : "firstRun"}>
          {(profile ? MAIN_ROUTES : FIRST_RUN_ROUTES).map((route) => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {profile ? <BackgroundTasks /> : null}
    </NavigationContainer>
  );
}
