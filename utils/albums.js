import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { parseISO } from "date-fns/parseISO";
import { formatShortDate, getLocalIsoDate } from "./dates";
import { formatCount } from "./text";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export function formatPeopleCount(count) {
  return formatCount(count, "person", "people");
}

/** Returns "18 cards · 3 people", or only the cards of a private album. */
export function formatAlbumSize(album) {
  const cardCount = formatCount(album.card_count, "card");
  return album.shared ? `${cardCount} · ${formatPeopleCount(album.members.length)}` : cardCount;
}

/** Returns what a screen reader says for an album. */
export function describeAlbum(album) {
  const privacy = album.shared ? `shared, ${formatPeopleCount(album.members.length)}` : "private";
  return `${album.name}, ${privacy}, ${formatCount(album.card_count, "card")}`;
}

/** Returns "now", "20 min", "2 h", "3 d" or, from a week on, the date of `timestamp`. */
export function formatAge(timestamp, now = new Date()) {
  const minutes = differenceInMinutes(now, parseISO(timestamp));
  if (minutes < 1) return "now";
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h`;
  if (minutes < MINUTES_PER_WEEK) return `${Math.floor(minutes / MINUTES_PER_DAY)} d`;
  return formatShortDate(getLocalIsoDate(timestamp));
}
