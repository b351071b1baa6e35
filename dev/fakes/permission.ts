import type { Permission, PermissionStatus } from "@/device/permission";

export interface FakePermission extends Permission {
  status: PermissionStatus;
  /** The answer to the prompt that an "undetermined" status leads to. */
  promptAnswer: "granted" | "denied";
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: "undetermined",
    promptAnswer: "granted",
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === "undetermined") {
        permission.status = permission.promptAnswer;
      }
      return permission.status;
    },
  };
  return permission;
}
