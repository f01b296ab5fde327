import { ValidationPipe, type NestApplicationOptions } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../core/src/time/japanTime';
import type { Environment } from '../config/validation';
import { AppModule } from './app.module';

export async function createServer(options: NestApplicationOptions = {}) {
    const app = await NestFactory.create<NestExpressApplication>(AppModule, {
        abortOnError: false,
        bodyParser: false,
        cors: { methods: 'GET' },
        ...options,
    });
    const config = app.get<ConfigService<Environment, true>>(ConfigService);
    app.disable('x-powered-by').disable('etag').set('trust proxy', config.get('TRUSTED_PROXIES'));
    // The limiter's default key, memoized because it parses the address on every request.
    const clientKeys = new LRUCache<string, string>({
        max: 10_000,
        ttl: MINUTE_MS,
        memoMethod: (ipAddress) => ipKeyGenerator(ipAddress),
    });
    app.use(
        rateLimit({
            windowMs: MINUTE_MS,
            limit: config.get<number>('RATE_LIMIT_PER_MINUTE'),
            keyGenerator: (request) => clientKeys.memo(request.ip ?? ''),
            skip: (request) => request.path === '/health',
            // One client's count has no place in an answer that shared caches may keep.
            legacyHeaders: false,
            handler: (_request, response) =>
                response
                    .status(429)
                    .set('Retry-After', '60')
                    .json({ statusCode: 429, message: 'Too many requests: try again in a minute' }),
            validate: false,
        })
    );
    app.useGlobalPipes(new ValidationPipe({ transform: true, stopAtFirstError: true }));
    return { app, port: config.get<number>('PORT') };
}
