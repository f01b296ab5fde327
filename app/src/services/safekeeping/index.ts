import type { Base } from '../base';
import type { LogbookServices } from '../logbook';
import type { PlanningServices } from '../planning';
import { createBackupService } from './backup.service';
import { createKeeper } from './keeper';
import { createProService } from './pro.service';
import { createRestoreService } from './restore.service';
import { createSyncService } from './sync.service';
import { createUnreadableService } from './unreadable.service';

export async function createSafekeepingServices(given: Base & LogbookServices & PlanningServices) {
    const keeper = createKeeper(given);
    return {
        pro: createProService(given),
        backup: createBackupService(keeper),
        restore: await createRestoreService(keeper),
        sync: createSyncService(keeper),
        unreadable: createUnreadableService(given),
    };
}
