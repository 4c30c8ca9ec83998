// Tells a monitor whether the database answers.

export default async function healthRoutes(app) {
  app.get('/health', { schema: {}, config: { public: true } }, async () => {
    await app.db.selectFrom('secrets').select('name').limit(1).execute();
    return { ok: true };
  });
}
