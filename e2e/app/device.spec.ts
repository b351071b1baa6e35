import { expect } from "@playwright/test";

import { SAMPLE_RECEIPTS } from "@/dev/samples/receipts";
import { renderReceipt } from "@/dev/samples/render-receipt";

import { PROJECT_NAME, test } from "../support/app-fixture";

// A JPEG APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise.
const EXIF_SEGMENT = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
);

/** Stores `photo` as a phone's sensor does: 4000 x 3000 pixels, rotated by its EXIF tag. */
async function storeSideways(page, photo) {
  const base64 = await page.evaluate(async (source) => {
    const image = new Image();
    image.src = `data:image/jpeg;base64,${source}`;
    await image.decode();
    const canvas = Object.assign(document.createElement("canvas"), {
      width: 4000,
      height: 3000,
    });
    const context = canvas.getContext("2d");
    context.rotate(-Math.PI / 2);
    context.drawImage(image, -3000, 0, 3000, 4000);
    return canvas.toDataURL("image/jpeg").split(",")[1];
  }, photo.buffer.toString("base64"));
  const jpeg = Buffer.from(base64, "base64");
  return {
    ...photo,
    buffer: Buffer.concat([
      jpeg.subarray(0, 2),
      EXIF_SEGMENT,
      jpeg.subarray(2),
    ]),
  };
}

test("a photo stored sideways is previewed and read upright", async ({
  app,
  browser,
  openAdvance,
  page,
}) => {
  const photo = await renderReceipt(browser, SAMPLE_RECEIPTS.hardware);
  await openAdvance();

  await app.addFiles("gallery", await storeSideways(page, photo));
  await app.getReadyRows().click();

  const preview = page.locator('img[src^="blob:"]:visible').first();
  await expect(preview).toHaveJSProperty("naturalWidth", 1920);
  await expect(preview).toHaveJSProperty("naturalHeight", 2560);
  await expect(app.getField("totalMinor")).toHaveValue("300.00");
});

test("a receipt is refused with the reason when storage is full", async ({
  app,
  browser,
  openAdvance,
}) => {
  await openAdvance();
  await app.setSwitches({ isStorageFull: true });

  await app.addFiles(
    "gallery",
    await renderReceipt(browser, SAMPLE_RECEIPTS.fuel),
  );

  await expect(app.getMessage("capture.refusals.storage_full")).toBeVisible();
});

test("the camera's explanation disappears once access is allowed", async ({
  app,
  openAdvance,
}) => {
  await openAdvance();
  await app.setSwitches({ isCameraDenied: true });
  await app.getButton("advances.addReceipts").click();
  await expect(app.getMessage("capture.camera.denied")).toBeVisible();

  await app.setSwitches({ isCameraDenied: false });

  await expect(app.getMessage("capture.camera.denied")).toBeHidden();
});

/** Leaves the app, which releases SQLite's files, and searches their bytes for `text`. */
async function isInDatabaseFiles(page, text) {
  await page.goto(new URL("/samples/index.json", page.url()).href);
  return page.evaluate(async (searchText) => {
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === "directory") {
        handles.push(...(await Array.fromAsync(handle.values())));
      } else if ((await (await handle.getFile()).text()).includes(searchText)) {
        return true;
      }
    }
    return false;
  }, text);
}

test("sign-out leaves no record in the database's files", async ({
  app,
  openAdvance,
  page,
  previewUrl,
}) => {
  await openAdvance();
  expect(await isInDatabaseFiles(page, PROJECT_NAME)).toBe(true);
  await page.goto(previewUrl);

  await app.selectTab("settings.title");
  await app.getButton("settings.signOut").click();
  await app.confirmDialog("settings.signOut");
  // The token is the last thing that a sign-out deletes.
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes("token")),
  );

  expect(await isInDatabaseFiles(page, PROJECT_NAME)).toBe(false);
});
