import { appLock } from "./appLock";
import { calendarSettings } from "./calendarSettings";
import { camera } from "./camera";
import { draftPhoto } from "./draftPhoto";
import { files } from "./files";
import { offlineImages } from "./offlineImages";
import { photoLibrary } from "./photoLibrary";
import { printing } from "./printing";
import { reminders } from "./reminders";
import { sessionStorage } from "./sessionStorage";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";
import TimePicker from "./SystemTimePicker";

/** The phone's own services. Only an entry point imports this module. */
export const deviceServices = {
  appLock,
  calendarSettings,
  camera,
  draftPhoto,
  files,
  offlineImages,
  photoLibrary,
  printing,
  reminders,
  sessionStorage,
  sharing,
  systemSettings,
  TimePicker
};
