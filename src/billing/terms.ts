import { GRACE_HOURS } from "@core/account/entitlement";
import { TRIAL_DAYS } from "@core/account/plans";

export const TERMS = [
  {
    icon: "gift-outline",
    title: "One free trial",
    text: `Each account gets one trial of ${TRIAL_DAYS} days, in the app or on the web. It becomes a paid plan unless you cancel at least a day before it ends.`,
  },
  {
    icon: "autorenew",
    title: "Pro renews until you cancel",
    text: "You pay at the start of each month or year, at the price shown when you subscribe. The store or website where you bought it takes the payment.",
  },
  {
    icon: "close-circle-outline",
    title: "Canceling and refunds",
    text: "Cancel under Account, Manage subscription, and keep Pro to the end of what you paid for. Deleting the app or your account does not cancel it. Ask for a refund where you bought it; a refund ends Pro.",
  },
  {
    icon: "account-outline",
    title: "One account, all your phones",
    text: `Pro belongs to the account that bought it. If a payment falls due while you have no signal, Pro stays on for ${GRACE_HOURS} hours.`,
  },
  {
    icon: "notebook-outline",
    title: "When Pro ends",
    text: "Pro layers lock, also those saved for offshore. Your logbook, spots and reports stay yours to read.",
  },
  {
    icon: "alert-outline",
    title: "Not for navigation",
    text: "Blueseam is decision support. Clouds and outages leave gaps in its data. Check official forecasts and notices to mariners.",
  },
] as const;
