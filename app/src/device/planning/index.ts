import type { PlanningAdapters } from '../../interfaces/planning';
import { printer } from './printer';

export const planningAdapters: PlanningAdapters = { printer };
