// Changing one row by its id.

// Gives the row as it now stands.
export async function updateRow(tx, table, row, changes) {
  if (Object.keys(changes).length > 0) await tx.updateTable(table).set(changes).where('id', '=', row.id).execute();
  return { ...row, ...changes };
}
