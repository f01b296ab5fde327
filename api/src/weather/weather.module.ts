import { Module } from '@nestjs/common';
import { AreaModule } from '../area/area.module';
import { ForecastModule } from '../forecast/forecast.module';
import { WeatherController } from './weather.controller';
import { WeatherService } from './weather.service';

@Module({
    imports: [AreaModule, ForecastModule],
    controllers: [WeatherController],
    providers: [WeatherService],
})
export class WeatherModule {}
