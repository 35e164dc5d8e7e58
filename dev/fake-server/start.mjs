import { createFakeServer } from './create-fake-server.js';

const port = Number(process.env.PORT ?? 3000);

createFakeServer().app.listen(port, (error) => {
  if (error) throw error;
  console.log(`The fake server listens on port ${port}.`);
});
