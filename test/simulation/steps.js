import * as notebookSteps from './notebookSteps';
import * as serverSteps from './serverSteps';
import * as syncSteps from './syncSteps';

/** Each step with its relative frequency. `perform` takes (simulation, device). */
export const STEPS = [
  { name: 'editNotebook', weight: 30, perform: notebookSteps.editNotebook, isInEveryRun: true },
  { name: 'killDuringEdit', weight: 2, perform: notebookSteps.killDuringEdit },
  { name: 'deleteAllData', weight: 1.2, perform: notebookSteps.deleteAllData },
  { name: 'createBackup', weight: 2.5, perform: notebookSteps.createBackup },
  { name: 'restoreBackup', weight: 3, perform: notebookSteps.restoreBackup },
  { name: 'followStatus', weight: 18, perform: syncSteps.followStatus, isInEveryRun: true },
  { name: 'loseRequest', weight: 2, perform: syncSteps.loseRequest },
  { name: 'loseReply', weight: 3, perform: syncSteps.loseReply },
  { name: 'delayRequest', weight: 1.5, perform: syncSteps.delayRequest },
  { name: 'editDuringSync', weight: 7, perform: syncSteps.editDuringSync },
  { name: 'syncOtherDeviceDuringSync', weight: 4, perform: syncSteps.syncOtherDeviceDuringSync },
  { name: 'killDuringSync', weight: 3, perform: syncSteps.killDuringSync },
  { name: 'goOffline', weight: 1, perform: syncSteps.goOffline },
  { name: 'goOnline', weight: 2, perform: syncSteps.goOnline, isInEveryRun: true },
  { name: 'changeClock', weight: 4, perform: syncSteps.changeClock },
  { name: 'switchAccount', weight: 2.5, perform: syncSteps.switchAccount },
  { name: 'deliverDelayedRequests', weight: 2, perform: serverSteps.deliverDelayedRequests },
  { name: 'expireTokens', weight: 0.7, perform: serverSteps.expireTokens },
  { name: 'expireTombstones', weight: 5, perform: serverSteps.expireTombstones },
  { name: 'saveSnapshot', weight: 2, perform: serverSteps.saveSnapshot },
  { name: 'restoreSnapshot', weight: 2, perform: serverSteps.restoreSnapshot },
  { name: 'restoreDuringSync', weight: 1, perform: syncSteps.interleaveWithRequest(serverSteps.restoreSnapshot) },
  { name: 'restartDuringSync', weight: 0.4, perform: syncSteps.interleaveWithRequest(serverSteps.restartServer) },
];
