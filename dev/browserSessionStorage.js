const KEY = "crayday.session";

export const browserSessionStorage = {
  async load() {
    // Setting this item keeps the splash screen up, for looking at it.
    if (localStorage.getItem("crayday.dev.isStartupPaused")) await new Promise(() => {});
    return JSON.parse(localStorage.getItem(KEY));
  },
  save: async (session) => localStorage.setItem(KEY, JSON.stringify(session))
};
