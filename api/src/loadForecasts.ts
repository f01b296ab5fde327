import { NestFactory } from '@nestjs/core';
import { resolve } from 'node:path';
import { ForecastModule } from './forecast/forecast.module';
import { ForecastService } from './forecast/forecast.service';

async function load(folder: string | undefined) {
    if (!folder) throw new Error('Usage: npm run forecast:load -- DIR');
    const context = await NestFactory.createApplicationContext(ForecastModule, {
        abortOnError: false,
        logger: false,
    });
    const count = await context
        .get(ForecastService)
        .loadFolder(resolve(process.env.INIT_CWD ?? '.', folder));
    await context.close();
    console.log(`Forecast files loaded: ${count}`);
}

load(process.argv[2]).catch((error: Error) => {
    console.error(`Nothing was loaded. ${error.message || error.name}`);
    process.exit(1);
});
