import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/components/app-providers";

import { deviceControls } from "./browser/device-controls";
import { PreviewFrame } from "./browser/preview-frame";
import { createBrowserServices } from "./browser/services";
import { acquireTabLock } from "./browser/tab-lock";

const routes = require.context("../app");

async function startPreview(): Promise<void> {
  window.raseedDevice = deviceControls;
  await acquireTabLock();
  const services = await createBrowserServices();

  registerRootComponent(() => (
    <PreviewFrame direction={services.layoutDirection.getCurrent()}>
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    </PreviewFrame>
  ));
}

void startPreview();
