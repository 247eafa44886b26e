import { createBackupService } from './backup/backupService';
import { createBillingService } from './billingService';
import { createChecklistService } from './checklistService';
import { createDeletionService } from './deletionService';
import { createDraftService } from './draftService';
import { createExportService } from './export/exportService';
import { createMaintenanceService } from './maintenanceService';
import { openNotebook } from './notebook';
import { createPatternService } from './patternService';
import { createPhotoService } from './photoService';
import { createRecentlyDeletedService } from './recentlyDeletedService';
import { createRigListService } from './rigListService';
import { createRigService } from './rigService';
import { createSessionListService } from './sessionListService';
import { createSessionService } from './sessionService';
import { createSuggestionService } from './suggestionService';
import { createSyncService } from './sync/syncService';

/** In dependency order: each factory receives the adapters, the stores, the notebook and the services above it. */
const SERVICE_FACTORIES = {
  photos: createPhotoService,
  drafts: createDraftService,
  rigs: createRigService,
  rigList: createRigListService,
  checklists: createChecklistService,
  sessions: createSessionService,
  sessionList: createSessionListService,
  suggestions: createSuggestionService,
  patterns: createPatternService,
  deletion: createDeletionService,
  recentlyDeleted: createRecentlyDeletedService,
  maintenance: createMaintenanceService,
  billing: createBillingService,
  exports: createExportService,
  backup: createBackupService,
  sync: createSyncService,
};

/** Opens the notebook and creates every service. Nothing runs in the background until startServices. */
export async function createServices(adapters, stores) {
  const services = { adapters, stores, notebook: await openNotebook(adapters, stores) };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService(services);
  }
  return services;
}

/** Starts the background work of the services. Returns the function that stops it. */
export function startServices({ maintenance, billing, sync }) {
  const stopFunctions = [maintenance, billing, sync].map((service) => service.start());
  return () => stopFunctions.forEach((stop) => stop());
}
