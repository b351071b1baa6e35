import type { Permission } from "@/device/permission";
import type { Services } from "@/device/services";

type SystemPromptTracker = {
  services: Services;
  isSystemPromptOpen: () => boolean;
};

/**
 * Wraps the services that show a picker or a system prompt. The system reports
 * those as leaving the app, and the app lock has to tell the two apart.
 */
export function trackSystemPrompts(services: Services): SystemPromptTracker {
  const { biometrics, camera, pickers } = services;
  let openCount = 0;

  async function trackPrompt<Result>(
    showPrompt: () => Promise<Result>,
  ): Promise<Result> {
    openCount += 1;
    try {
      return await showPrompt();
    } finally {
      openCount -= 1;
    }
  }

  function trackPermission(permission: Permission): Permission {
    return {
      ...permission,
      request: () => trackPrompt(() => permission.request()),
    };
  }

  return {
    isSystemPromptOpen: () => openCount > 0,
    services: {
      ...services,
      biometrics: {
        ...biometrics,
        authenticate: (prompt) =>
          trackPrompt(() => biometrics.authenticate(prompt)),
      },
      camera: { ...camera, permission: trackPermission(camera.permission) },
      pickers: {
        ...pickers,
        photoPermission: trackPermission(pickers.photoPermission),
        pickPhotos: (selectionLimit) =>
          trackPrompt(() => pickers.pickPhotos(selectionLimit)),
        pickPdfs: () => trackPrompt(() => pickers.pickPdfs()),
      },
    },
  };
}
