import { ConsoleLogger, Logger } from '@nestjs/common';
import { createServer } from './createServer';

async function serve() {
    // Logs are held back until the server is up, so that a failure to start is one plain line.
    const { app, port } = await createServer({ logger: false });
    app.enableShutdownHooks();
    await app.listen(port);
    app.useLogger(new ConsoleLogger());
    new Logger('Server').log(`Listening on port ${port}`);
}

serve().catch((error: Error) => {
    console.error(`The server could not start. ${error.message || error.name}`);
    process.exit(1);
});
