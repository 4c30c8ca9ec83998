// A group's roster.
import { memberChanges, membersChanges, mergeRequest, newMember, newMembers } from '../../domain/schemas.js';
import { writeInGroup } from '../access/ownership.js';
import { addMembers, checkBirthdays, deleteMember, editMember, editMembers } from './edits.js';
import { memberJson } from './json.js';
import { mergeMember } from './merge.js';
import { readOnlyRule } from './plan.js';
import { currentMembers } from './queries.js';

export default async function memberRoutes(app) {
  async function showAll({ group }, members) {
    const isReadOnly = await readOnlyRule(app.db, group);
    return members.map((member) => memberJson(member, isReadOnly(member)));
  }

  const show = async (request, member) => (await showAll(request, [member]))[0];

  function add(request, entries, birthdayFieldAt) {
    const now = app.clock.now();
    checkBirthdays(entries, request.group, now, birthdayFieldAt);
    return writeInGroup(request, (tx, group) => addMembers(tx, group, entries, now));
  }

  app.get('/groups/:id/members', { schema: {} }, async (request) =>
    showAll(request, await currentMembers(app.db, request.group.id).selectAll().orderBy('position').execute()),
  );

  app.post('/groups/:id/members', { schema: { body: newMember } }, async (request, reply) => {
    const { members, added } = await add(request, [request.body]);
    reply.code(added ? 201 : 200);
    return show(request, members[0]);
  });

  app.post('/groups/:id/members/batch', { schema: { body: newMembers } }, async (request, reply) => {
    const { members } = await add(request, request.body.members, (index) => `members.${index}.birthday`);
    reply.code(201);
    return showAll(request, members);
  });

  app.patch('/groups/:id/members', { schema: { body: membersChanges } }, async (request) =>
    showAll(request, await writeInGroup(request, (tx, group) => editMembers(tx, group, request.body))),
  );

  app.patch('/members/:id', { schema: { body: memberChanges } }, async (request) => {
    const { params, body } = request;
    checkBirthdays([body], request.group, app.clock.now());
    return show(request, await writeInGroup(request, (tx, group) => editMember(tx, group, params.id, body)));
  });

  app.delete('/members/:id', { schema: {} }, async (request, reply) => {
    await writeInGroup(request, (tx) => deleteMember(tx, request.params.id, app.clock.now()));
    return reply.code(204).send();
  });

  app.post('/members/:id/merge', { schema: { body: mergeRequest } }, async (request) => {
    const { params, body } = request;
    return show(request, await writeInGroup(request, (tx, group) => mergeMember(tx, group, params.id, body.intoId)));
  });
}
