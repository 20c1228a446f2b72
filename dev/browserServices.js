import { browserAppLock } from "./browserAppLock";
import { browserCalendarSettings } from "./browserCalendarSettings";
import { browserCamera } from "./browserCamera";
import { browserDraftPhoto } from "./browserDraftPhoto";
import { browserFiles } from "./browserFiles";
import { browserOfflineImages } from "./browserOfflineImages";
import { browserPhotoLibrary } from "./browserPhotoLibrary";
import { browserPrinting } from "./browserPrinting";
import { browserReminders } from "./browserReminders";
import { browserSessionStorage } from "./browserSessionStorage";
import { browserSharing } from "./browserSharing";
import { browserSystemSettings } from "./browserSystemSettings";
import BrowserTimePicker from "./BrowserTimePicker";

/** The browser preview's stand-ins for services/device.js. */
export const browserServices = {
  appLock: browserAppLock,
  calendarSettings: browserCalendarSettings,
  camera: browserCamera,
  draftPhoto: browserDraftPhoto,
  files: browserFiles,
  offlineImages: browserOfflineImages,
  photoLibrary: browserPhotoLibrary,
  printing: browserPrinting,
  reminders: browserReminders,
  sessionStorage: browserSessionStorage,
  sharing: browserSharing,
  systemSettings: browserSystemSettings,
  TimePicker: BrowserTimePicker
};
