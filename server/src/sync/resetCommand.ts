import { connect } from '../db/connect';
import { renewEpoch } from './cursor';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) {
  console.error('Set DATABASE_URL to the address of the restored database.');
  process.exit(1);
}

const { db } = connect(DATABASE_URL);
try {
  await renewEpoch(db);
  console.log('Every phone will fetch all its data again at its next sync.');
} finally {
  await db.destroy();
}
