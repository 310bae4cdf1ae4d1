import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DialogHost } from "./src/components";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { DatabaseFailureScreen } from "./src/screens/launch/DatabaseFailureScreen";
import { ErrorBoundary } from "./src/screens/launch/ErrorBoundary";
import { DeviceProvider } from "./src/state/DeviceProvider";
import { ServiceProvider } from "./src/state/ServiceProvider";
import { useLaunch } from "./src/state/useLaunch";
import { colors } from "./src/theme";

const FONT_SOURCES = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

// The navigator or a failure screen hides the splash screen, whichever appears first.
SplashScreen.preventAutoHideAsync();

function AppContent({ device }) {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  const { context, error, retryLaunch } = useLaunch(device);

  // After a font error the app runs with the system font.
  if (!hasLoadedFonts && !fontError) return null;
  if (error) return <DatabaseFailureScreen error={error} onRetry={retryLaunch} />;
  if (!context) return null;
  return (
    <ServiceProvider context={context}>
      <ErrorBoundary>
        <DialogHost>
          <RootNavigator />
        </DialogHost>
      </ErrorBoundary>
    </ServiceProvider>
  );
}

export function App({ device }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceProvider device={device}>
            <StatusBar style="dark" />
            <AppContent device={device} />
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
