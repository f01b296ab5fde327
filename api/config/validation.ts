import Joi from 'joi';

export interface Environment {
    DATABASE_URL: string;
    PORT: number;
    RATE_LIMIT_PER_MINUTE: number;
    TRUSTED_PROXIES: number;
}

const NO_DATABASE =
    'Set DATABASE_URL to the address of PostgreSQL: postgres://user:password@host/name';

export const validationSchema = Joi.object<Environment>({
    DATABASE_URL: Joi.string()
        .pattern(/^postgres(ql)?:\/\//)
        .required()
        .messages({ '*': NO_DATABASE }),
    PORT: Joi.number().port().default(3000),
    RATE_LIMIT_PER_MINUTE: Joi.number().integer().positive().default(120),
    TRUSTED_PROXIES: Joi.number().integer().min(0).default(0),
});
