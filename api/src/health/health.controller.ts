import { Controller, Get, Header, ServiceUnavailableException } from '@nestjs/common';
import { DataSource } from 'typeorm';

@Controller('health')
export class HealthController {
    constructor(private readonly database: DataSource) {}

    @Get()
    @Header('Cache-Control', 'no-store')
    async check(): Promise<{ status: 'ok' }> {
        await this.database.query('SELECT 1').catch(() => {
            throw new ServiceUnavailableException('The forecast database is unavailable');
        });
        return { status: 'ok' };
    }
}
