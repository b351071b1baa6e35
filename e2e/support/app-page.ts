import { expect, type Page } from "@playwright/test";

import type { MessageSink } from "@/dev/stack/message-sink";
import { createI18n, type Language } from "@/locales/i18n";

/** Matches `text` with any invisible bidirectional marks between its words. */
function buildTextPattern(text: string) {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
  return new RegExp(escapedText.replace(/ /g, "[\\s\\p{Cf}]+"), "u");
}

/** Operates the app by role and label. A `key` is a key of the locale files. */
export class AppPage {
  readonly translate;

  constructor(
    readonly page: Page,
    private readonly messageSink: MessageSink,
    language: Language,
  ) {
    this.translate = createI18n(language).t;
  }

  getControl(role, key) {
    return this.page.getByRole(role, {
      name: this.translate(key),
      exact: true,
    });
  }

  getButton(key) {
    return this.getControl("button", key);
  }

  getField(fieldName) {
    return this.getControl("textbox", `review.fields.${fieldName}`);
  }

  /** Screens below the current one stay in the page, hidden. */
  getText(text) {
    return this.page
      .getByText(buildTextPattern(text))
      .filter({ visible: true });
  }

  getMessage(key, values?) {
    return this.getText(this.translate(key, values));
  }

  getRows(text) {
    return this.page.getByRole("button", { name: text });
  }

  getReadyRows() {
    return this.getRows(this.translate("expenseStatus.review"));
  }

  /** One of the amounts in the headline card of Advance detail. */
  getAmount(name) {
    return this.page.getByRole("group", {
      name: this.translate(`advances.${name}`),
    });
  }

  async selectTab(key) {
    await this.page.getByRole("tab", { name: this.translate(key) }).click();
  }

  async setSwitches(switches) {
    await this.page.evaluate(
      (changes) => window.raseedDevice.setSwitches(changes),
      switches,
    );
  }

  async requestCode(identifier) {
    await this.getControl("textbox", "auth.identifierLabel").fill(identifier);
    await this.getButton("auth.sendCode").click();
  }

  async enterCode(code) {
    const response = this.page.waitForResponse("**/auth/verify");
    await this.getControl("textbox", "auth.codeLabel").fill(code);
    await response;
  }

  async readSentCode(recipient) {
    await this.getControl("textbox", "auth.codeLabel").waitFor();
    return this.messageSink.getSignInCode(recipient);
  }

  async enterWrongCodes(recipient, attemptCount) {
    const code = await this.readSentCode(recipient);
    for (let attempt = 1; attempt <= attemptCount; attempt++) {
      await this.enterCode(code === "000000" ? "111111" : "000000");
      await expect(this.getControl("textbox", "auth.codeLabel")).toBeEmpty();
    }
  }

  async signIn(identifier) {
    await this.requestCode(identifier);
    await this.enterCode(await this.readSentCode(identifier));
    await this.getButton("auth.skip").click();
  }

  async agreeToTerms() {
    await this.getControl("document", "terms.heading").hover();
    await this.page.mouse.wheel(0, 20_000);
    await this.getControl("checkbox", "terms.agree").click();
  }

  async pickFiles(source: "gallery" | "pdf", files) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.getButton(`capture.${source}.label`).click();
    await (await fileChooser).setFiles(files);
    await this.getControl("heading", "queue.title").waitFor();
  }

  /** Goes from Advance detail to the Batch queue. */
  async addFiles(source: "gallery" | "pdf", files) {
    await this.getButton("advances.addReceipts").click();
    await this.pickFiles(source, files);
  }

  async selectDate(calendarDate) {
    await this.getRows(
      `${this.translate("review.fields.invoiceDate")}:`,
    ).click();
    await this.page.getByTestId("date-picker").fill(calendarDate);
    await this.page.keyboard.press("Enter");
  }

  async confirmDialog(key) {
    await this.page
      .getByRole("alertdialog")
      .locator(this.getButton(key))
      .click();
  }
}
