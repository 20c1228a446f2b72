import { showToast } from "../stores/toastStore";

export const browserSystemSettings = {
  open: async () => showToast("On a phone, this opens Settings.")
};
