/** What each plan is called and gives. `server/entries/quota.py` enforces the counts. */
export const PLANS = {
  premium: {
    name: "Premium",
    benefits: ["30 diaries a month", "All 53 styles, no watermark", "3 custom styles a month"]
  },
  basic: {
    name: "Basic",
    benefits: ["4 diaries a month", "All 53 styles, no watermark"]
  }
};
