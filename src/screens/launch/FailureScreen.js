import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { Button, EmptyState, Screen } from "../../components";

export function FailureScreen({ title, message, retryTitle, onRetry }) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen header="none" bottomBar={<Button title={retryTitle} icon="refresh" onPress={() => onRetry()} />}>
      <EmptyState illustration="error" title={title} message={message} />
    </Screen>
  );
}
