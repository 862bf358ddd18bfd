import express from 'express';
import sql from 'sql-template-tag';

const router = express.Router();

router.get('/', async (req, res) => {
  await req.ctx.db.run(sql`SELECT 1`);
  res.json({ success: true });
});

export default router;
