import { createAccount } from "./api";
import { createEntries } from "./devApi";

/** The clock of the diary's tests: a Monday at noon UTC. */
export const TODAY = "2027-01-11";

const MS_PER_DAY = 86_400_000;
const TITLES = [
  "One stick, two dogs",
  "Window watch",
  "Coffee, finally",
  "Quiet lake",
  "",
  "Walk home",
  "Garden day",
  "Pizza night",
  "Hello, you",
  "By the sea"
];

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns one entry for each of the `dayCount` days that end on `lastDate`, newest first. */
export function listDailyEntries(dayCount, lastDate = TODAY) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(lastDate, -index),
    title: TITLES[index % TITLES.length]
  }));
}

/** Creates an account, Premium unless `options` say otherwise, whose diary holds `entries`. */
export async function createDiary(entries, options = { plan: "premium" }) {
  const user = await createAccount(options);
  return { ...user, entries: await createEntries(user.access, entries) };
}

/** Starts the page's clock at noon UTC on `date`, from where it runs on. */
export function setDate(page, date = TODAY) {
  return page.clock.setSystemTime(`${date}T12:00:00Z`);
}

/** Selects the first `cardCount` cards of the print picker and opens the preview. */
export async function chooseCards(page, cardCount) {
  for (let index = 0; index < cardCount; index += 1) {
    await page.getByRole("checkbox", { checked: false }).first().click();
  }
  await page.getByRole("button", { name: /^Preview/ }).click();
}
