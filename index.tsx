import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders } from "@/components/app-providers";
import { createExpoServices } from "@/device/expo/services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled.");
}

const services = createExpoServices(apiUrl);
const routes = require.context("./app");

function App(): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

void preventAutoHideAsync();
registerRootComponent(App);
