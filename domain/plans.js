// What the trial, Free and Standard allow.
import { DAY, toMillis } from './time.js';

export const TRIAL_DAYS = 30;
export const TRIAL_WARNING_DAYS = 7;
export const FREE_MEMBERS = 30;
export const STANDARD_PRODUCT = 'standard';

export const currentPlan = ({ plan, trialEndsAt }, now) =>
  plan === 'trial' && now >= toMillis(trialEndsAt) ? 'free' : plan;

export const trialDaysLeft = ({ trialEndsAt }, now) =>
  Math.min(TRIAL_DAYS, Math.max(0, Math.ceil((toMillis(trialEndsAt) - now) / DAY)));

export const allowsReport = (plan, report) => plan !== 'free' || report === 'rate';
export const allowsReminders = (plan) => plan !== 'free';
export const allowsGroupCount = (plan, count) => plan !== 'free' || count <= 1;
export const allowsMemberCount = (plan, count) => plan !== 'free' || count <= FREE_MEMBERS;
