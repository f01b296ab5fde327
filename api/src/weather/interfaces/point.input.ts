import { Transform, type TransformFnParams } from 'class-transformer';
import { IsDefined, Max, Min } from 'class-validator';

/** `Number` alone would read "" as 0 and "0x20" as 32. */
const decimalDegrees = ({ value }: TransformFnParams) =>
    typeof value === 'string' && /^[+-]?\d+(\.\d+)?$/.test(value.trim()) ? Number(value) : NaN;

const latitude = { message: 'lat must be one number of degrees from -90 to 90' };
const longitude = { message: 'lon must be one number of degrees from -180 to 180' };

export class PointInput {
    @Transform(decimalDegrees)
    @IsDefined({ message: 'lat is missing' })
    @Min(-90, latitude)
    @Max(90, latitude)
    lat!: number;

    @Transform(decimalDegrees)
    @IsDefined({ message: 'lon is missing' })
    @Min(-180, longitude)
    @Max(180, longitude)
    lon!: number;
}
