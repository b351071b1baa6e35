export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permission {
  /** Reads the status without a prompt. */
  getStatus(): Promise<PermissionStatus>;
  /** Prompts if the system still allows it, and resolves to the new status. */
  request(): Promise<PermissionStatus>;
}
