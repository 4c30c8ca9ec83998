// Attendance records as the API shows them.
import { attendanceId } from '../../domain/attendance.js';
import { toIso } from '../../domain/time.js';

export const recordJson = (record) => ({
  id: attendanceId(record.sessionId, record.memberId),
  sessionId: record.sessionId,
  memberId: record.memberId,
  method: record.method,
  checkedInAt: toIso(record.checkedInAt),
  changedAt: toIso(record.changedAt),
  editedBy: record.editedBy,
  removed: Boolean(record.removed),
});

export const attendeeJson = (row) =>
  Object.assign(recordJson(row), { name: row.name, label: row.label, isNewVisitor: Boolean(row.isNewVisitor) });
