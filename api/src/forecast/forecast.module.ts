import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DatabaseModule } from '../database/database.module';
import { ForecastService } from './forecast.service';
import { ForecastValueEntity } from './interfaces/forecastValue.entity';

@Module({
    imports: [DatabaseModule, TypeOrmModule.forFeature([ForecastValueEntity])],
    providers: [ForecastService],
    exports: [ForecastService],
})
export class ForecastModule {}
