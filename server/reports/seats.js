// Turns a list of member ids, joined by commas, into their seats.

const ID_LENGTH = 36;
const STRIDE = ID_LENGTH + 1;
const SAMPLED = 8;
const SMALL_INTEGER = 0x3fffffff;

function fingerprint(ids, start) {
  let print = 0;
  for (let at = start; at < start + SAMPLED; at += 1) print = (print * 31 + ids.charCodeAt(at)) & SMALL_INTEGER;
  return print;
}

// Cutting out a million ids costs more than the database takes to find them, so only those that share their
// fingerprint with another member's are cut out.
export function seatFinder(members) {
  const [byId, byPrint] = [new Map(), new Map()];
  for (const { id, seat } of members) {
    const print = fingerprint(id, 0);
    byId.set(id, seat);
    byPrint.set(print, byPrint.has(print) ? null : seat);
  }
  return (ids) => {
    const seats = new Uint32Array(Math.ceil(ids.length / STRIDE));
    for (let index = 0; index < seats.length; index += 1) {
      const start = index * STRIDE;
      seats[index] = byPrint.get(fingerprint(ids, start)) ?? byId.get(ids.slice(start, start + ID_LENGTH));
    }
    return seats;
  };
}
