const KEY = "crayday.session";

export const browserSessionStorage = {
  load: async () => JSON.parse(localStorage.getItem(KEY)),
  save: async (session) => localStorage.setItem(KEY, JSON.stringify(session))
};
