import "./global.css";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import AppProviders from "./src/root/AppProviders";
import RootNavigator from "./src/root/RootNavigator";
import { startApp } from "./src/root/startApp";
import StartFailedScreen from "./src/screens/welcome/StartFailedScreen";
import tokens from "./src/theme/tokens.json";

SplashScreen.preventAutoHideAsync();

const App = () => {
  const [{ app, error }, setOutcome] = useState({});

  useEffect(() => {
    const starting = startApp();
    starting
      .then(
        (started) => setOutcome({ app: started }),
        (failure) => setOutcome({ error: failure }),
      )
      .finally(SplashScreen.hide);
    return () => {
      starting.then(
        ({ stop }) => stop(),
        () => {},
      );
    };
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: tokens.background }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {error && <StartFailedScreen error={error} />}
        {app && (
          <AppProviders client={app.client} store={app.store}>
            <RootNavigator />
          </AppProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
