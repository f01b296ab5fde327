import { z } from 'zod';

const instant = z.iso.datetime({ offset: true });
/** The agency writes every value as text, and a missing one as "". */
const column = (pattern: RegExp, what: string) =>
    z.array(z.string().refine((value) => value === '' || pattern.test(value), `Expected ${what}`));
const codes = column(/^\d{3}$/, 'a weather code');
const percentages = column(/^(100|\d\d?)$/, 'a percentage');
const temperatures = column(/^-?\d\d?(\.\d)?$/, 'a temperature');
const texts = column(/^[^\0]+$/, 'text');

function series<Columns extends Record<string, z.ZodType<string[] | undefined>>>(columns: Columns) {
    const area = z.object({ code: z.string().regex(/^\d{5,6}$/) });
    return z
        .object({
            timeDefines: z.array(instant).min(1),
            areas: z.array(z.object({ area }).and(z.object(columns))).min(1),
        })
        .refine(
            ({ timeDefines, areas }) =>
                areas
                    .flatMap((row) => Object.values(row))
                    .every(
                        (values) => !Array.isArray(values) || values.length === timeDefines.length
                    ),
            'Expected one value for each of timeDefines'
        );
}

const heading = { publishingOffice: z.string(), reportDatetime: instant };

/** One office's file: the short-range forecast, then the weekly one. */
export const issueSchema = z.tuple([
    z.object({
        ...heading,
        timeSeries: z.tuple([
            series({ weatherCodes: codes, weathers: texts, winds: texts.optional() }),
            series({ pops: percentages }),
            series({ temps: temperatures }),
        ]),
    }),
    z.object({
        ...heading,
        timeSeries: z.tuple([
            series({ weatherCodes: codes, pops: percentages }),
            series({ tempsMin: temperatures, tempsMax: temperatures }),
        ]),
    }),
]);
export type IssueInput = z.infer<typeof issueSchema>;
