import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from "../constants/albums";

const LINK_PATTERN = new RegExp(`/invite/([a-z0-9]{${INVITE_CODE_LENGTH}})\\b`, "i");
const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Returns the code in a typed code, a pasted link or a pasted invite message, or null. */
export function parseInviteCode(text) {
  const code = (text.match(LINK_PATTERN)?.[1] ?? text.replace(/[\s-]/g, "")).toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

/** Returns "ABCD 2345". */
export function formatInviteCode(code) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

export function formatInviteMessage({ albumName, invite }) {
  return [
    `Join my album “${albumName}” on Crayday: ${invite.url}`,
    `Or enter the code ${formatInviteCode(invite.code)} in the app.`,
    `It lets one person in, for up to ${INVITE_LIFETIME_DAYS} days.`
  ].join("\n");
}
