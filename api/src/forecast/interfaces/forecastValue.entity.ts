import { Column, Entity, PrimaryColumn } from 'typeorm';

/** `rain` is a whole day's chance; `rain6` is that of the six hours from 06:00, and so on. */
export type Element =
    'code' | 'text' | 'wind' | 'office' | 'tMin' | 'tMax' | 'rain' | `rain${number}`;

/**
 * The newest value that the agency has issued for one element, place and day. Values are kept
 * singly because each issue leaves some out: today's minimum is only in yesterday's.
 */
@Entity('forecast_value')
export class ForecastValueEntity {
    /** The code of an area or of a station. */
    @PrimaryColumn('text')
    place!: string;

    @PrimaryColumn('date')
    date!: string;

    @PrimaryColumn('text')
    part!: 'short' | 'weekly';

    @PrimaryColumn('text')
    element!: Element;

    @Column('text')
    value!: string;

    @Column('timestamptz', { name: 'issued_at' })
    issuedAt!: Date;
}
