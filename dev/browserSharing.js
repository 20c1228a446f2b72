/** Stands in for the share sheet: logs the text, and keeps it in `window.sharedTexts` for tests. */
export const browserSharing = {
  async shareText(message) {
    window.sharedTexts = [...(window.sharedTexts ?? []), message];
    console.info(`Share sheet: ${message}`);
  }
};
