import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ForecastValues1799360000000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            CREATE TABLE forecast_value (
                place text NOT NULL,
                date date NOT NULL,
                part text NOT NULL,
                element text NOT NULL,
                value text NOT NULL,
                issued_at timestamptz NOT NULL,
                PRIMARY KEY (place, date, part, element)
            )`);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP TABLE forecast_value');
    }
}
