import { Module, type OnModuleInit } from '@nestjs/common';
import { ConfigModule, ConfigService } from '@nestjs/config';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource, MigrationExecutor } from 'typeorm';
import { validationSchema, type Environment } from '../../config/validation';
import { ForecastValues1799360000000 } from '../../migrations/1799360000000-ForecastValues';
import { ForecastValueEntity } from '../forecast/interfaces/forecastValue.entity';

/** Short enough that a request fails before the app's own 8 s are up. */
const CONNECT_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 30_000;

@Module({
    imports: [
        ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true, validationSchema }),
        TypeOrmModule.forRootAsync({
            inject: [ConfigService],
            useFactory: (config: ConfigService<Environment, true>) => ({
                type: 'postgres',
                url: config.get<string>('DATABASE_URL'),
                entities: [ForecastValueEntity],
                migrations: [ForecastValues1799360000000],
                connectTimeoutMS: CONNECT_TIMEOUT_MS,
                extra: { query_timeout: QUERY_TIMEOUT_MS, keepAlive: true },
                retryAttempts: 5,
                retryDelay: 1000,
            }),
        }),
    ],
})
export class DatabaseModule implements OnModuleInit {
    constructor(private readonly database: DataSource) {}

    /** The lock lets several servers start at once: one migrates while the others wait. */
    async onModuleInit(): Promise<void> {
        await this.database.transaction(async (manager) => {
            await manager.query("SELECT pg_advisory_xact_lock(hashtext('yamashiori migrations'))");
            await new MigrationExecutor(
                this.database,
                manager.queryRunner
            ).executePendingMigrations();
        });
    }
}
