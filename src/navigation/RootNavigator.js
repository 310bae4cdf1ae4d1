import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { showError } from "../components";
import { DatabaseFailureScreen } from "../screens/launch/DatabaseFailureScreen";
import { SetupScreen } from "../screens/setup/SetupScreen";
import { WelcomeScreen } from "../screens/setup/WelcomeScreen";
import { useBusinessProfileQuery } from "../state/useBusinessProfile";
import { useForegroundWork } from "../state/useForegroundWork";
import { colors } from "../theme";
import { FEATURE_ROUTES } from "./featureRoutes";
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

const FEATURE_SCREENS = FEATURE_ROUTES.flatMap((routes) => routes.screens);
const LISTENERS = FEATURE_ROUTES.flatMap((routes) => routes.Listener ?? []);
const MAIN_SCREENS = [{ name: "Tabs", getComponent: () => TabNavigator }, ...FEATURE_SCREENS];
const FIRST_RUN_SCREENS = [
  { name: "Welcome", getComponent: () => WelcomeScreen },
  { name: "Setup", getComponent: () => SetupScreen },
  ...FEATURE_SCREENS.filter((screen) => screen.name === "Restore"),
];

function BackgroundTasks() {
  useForegroundWork(showError);
  return LISTENERS.map((Listener, index) => <Listener key={index} />);
}

export function RootNavigator() {
  const { data: profile, error, refetch } = useBusinessProfileQuery();
  if (profile === undefined) return error ? <DatabaseFailureScreen error={error} onRetry={refetch} /> : null;

  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} onReady={() => SplashScreen.hide()}>
      {/* The key discards the first-run history, which can end on Restore, once a profile exists. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={profile ? "main" : "firstRun"}>
          {(profile ? MAIN_SCREENS : FIRST_RUN_SCREENS).map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {profile ? <BackgroundTasks /> : null}
    </NavigationContainer>
  );
}
