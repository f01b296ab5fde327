import type { Base } from '../base';
import type { LogbookServices } from '../logbook';
import type { PlanningServices } from '../planning';
import type { TrailServices } from '../trails';

/** What the services of a hike are built on. */
export type Given = Base & TrailServices & LogbookServices & PlanningServices;
