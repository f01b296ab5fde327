import { Module } from '@nestjs/common';
import { DatabaseModule } from './database/database.module';
import { HealthModule } from './health/health.module';
import { WeatherModule } from './weather/weather.module';

@Module({ imports: [DatabaseModule, WeatherModule, HealthModule] })
export class AppModule {}
