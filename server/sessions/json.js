// A session as the API shows it, with its status by the clock.
import { sessionStatus } from '../../domain/sessions.js';
import { toIso } from '../../domain/time.js';
import { isoOrNull } from '../database/values.js';

export const sessionJson = ({ clock, publicUrl }, group, session) => ({
  id: session.id,
  groupId: session.groupId,
  seriesId: session.seriesId,
  title: session.title,
  startsAt: toIso(session.startsAt),
  durationMin: session.durationMin,
  status: sessionStatus(session, clock.now()),
  override: session.override,
  closedAt: isoOrNull(session.closedAt),
  cancelled: Boolean(session.cancelled),
  presentCount: session.presentCount,
  checkInToken: session.checkInToken,
  checkInUrl: `${publicUrl()}/c/${session.checkInToken}?code=${group.inviteCode}`,
  createdAt: toIso(session.createdAt),
});
