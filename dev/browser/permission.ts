import type { Permission, PermissionStatus } from "@/device/permission";

import { switches } from "./switches";

export function createSwitchedPermission(
  switchName: "isCameraDenied" | "isPhotoAccessDenied",
): Permission {
  async function getStatus(): Promise<PermissionStatus> {
    return switches.getValue()[switchName] ? "denied" : "granted";
  }
  return { getStatus, request: getStatus };
}
