import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, Repository } from 'typeorm';
import { ForecastValueEntity } from './interfaces/forecastValue.entity';
import { listIssueFiles, readIssue } from './issueFolder';
import { valuesOf } from './issueValues';

const KEEP_NEWEST = `
    INSERT INTO forecast_value (place, date, part, element, value, issued_at)
    SELECT DISTINCT ON (place, date, part, element) * FROM json_to_recordset($1)
        AS given (place text, date date, part text, element text, value text, "issuedAt" timestamptz)
    ON CONFLICT (place, date, part, element) DO UPDATE
        SET value = excluded.value, issued_at = excluded.issued_at
        WHERE excluded.issued_at >= forecast_value.issued_at`;

@Injectable()
export class ForecastService {
    constructor(
        @InjectRepository(ForecastValueEntity)
        private readonly values: Repository<ForecastValueEntity>
    ) {}

    /** Loads every file of a folder and its subfolders, or none. Returns how many there were. */
    async loadFolder(folder: string): Promise<number> {
        const paths = await listIssueFiles(folder);
        await this.values.manager.transaction(async (manager) => {
            // Two loads at once would deadlock on each other's rows. Readers are not held up.
            await manager.query('LOCK TABLE forecast_value IN SHARE ROW EXCLUSIVE MODE');
            for (const path of paths) {
                await manager.query(KEEP_NEWEST, [JSON.stringify(valuesOf(await readIssue(path)))]);
            }
        });
        return paths.length;
    }

    valuesAt(places: string[], dates: string[]): Promise<ForecastValueEntity[]> {
        return this.values.findBy({ place: In(places), date: In(dates) });
    }
}
