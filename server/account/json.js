// An account as the API shows it.
import { currentPlan } from '../../domain/plans.js';
import { toIso } from '../../domain/time.js';
import { isoOrNull } from '../database/values.js';

export const accountJson = ({ clock, settings }, account) => ({
  id: account.id,
  // Sign-in and data are one service, so the two ids are the same.
  authUserId: account.id,
  email: account.email,
  language: account.language,
  plan: currentPlan(account, clock.now()),
  trialEndsAt: toIso(account.trialEndsAt),
  purchasedAt: isoOrNull(account.purchasedAt),
  createdAt: toIso(account.createdAt),
  store: settings.store,
});
