import { useEffect, useState } from "react";

import type { Permission, PermissionStatus } from "@/device/permission";
import { useServices } from "@/hooks/use-services";

type PermissionState = {
  /** Null until the first read. */
  status: PermissionStatus | null;
  /** Resolves to whether access is granted. */
  requestAccess: () => Promise<boolean>;
};

/** Reads the status again on each return to the app, since it can change in the system settings. */
export function usePermission(permission: Permission): PermissionState {
  const { appState } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void permission.getStatus().then(setStatus);
    return appState.subscribe((appStatus) => {
      if (appStatus === "active") void permission.getStatus().then(setStatus);
    });
  }, [appState, permission]);

  async function requestAccess(): Promise<boolean> {
    const nextStatus = await permission.request();
    setStatus(nextStatus);
    return nextStatus === "granted";
  }

  return { status, requestAccess };
}
