/**
 * Resolves once no other tab runs the preview, because only one tab can open
 * the SQLite file. The lock is held until the page unloads.
 */
export async function acquireTabLock(): Promise<void> {
  const notice = document.createElement("p");
  notice.className = "tab-notice";
  notice.textContent =
    "The preview is open in another tab. Close that tab to continue here.";
  document.body.prepend(notice);

  await new Promise<void>((resolve) => {
    void navigator.locks.request("raseed.preview", () => {
      resolve();
      return new Promise(() => {});
    });
  });
  notice.remove();
}
