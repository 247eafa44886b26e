// Schema version 1. docs/data-formats.md describes each table.

const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt INTEGER NOT NULL,
  writeId TEXT NOT NULL,
  deletedAt INTEGER,
  isPending INTEGER NOT NULL,
  acknowledgedUpdatedAt INTEGER,
  rejectionMessage TEXT,
  isSeen INTEGER NOT NULL DEFAULT 0`;

const defineContentColumn = (name, type, path = name) => `${name} ${type} AS (content ->> '$.${path}') STORED`;

const createRecordIndexes = (table) => `
  CREATE INDEX ${table}Pending ON ${table} (rejectionMessage) WHERE isPending;
  CREATE INDEX ${table}Deleted ON ${table} (deletedAt) WHERE deletedAt IS NOT NULL;`;

const ADD_NEW_SESSION_TO_TOTALS = `
  INSERT INTO rigSummaries (rigId, sessionCount, catchCount, biteCount, missCount, confidenceSum, timedMinutes, timedCatchCount, lastSessionAt)
  SELECT NEW.rigId, 1, NEW.catches, NEW.bites, NEW.misses, NEW.confidence, coalesce(NEW.durationMinutes, 0),
    iif(NEW.durationMinutes IS NULL, 0, NEW.catches), NEW.startedAt
  WHERE NEW.deletedAt IS NULL
  ON CONFLICT (rigId) DO UPDATE SET
    sessionCount = sessionCount + 1,
    catchCount = catchCount + excluded.catchCount,
    biteCount = biteCount + excluded.biteCount,
    missCount = missCount + excluded.missCount,
    confidenceSum = confidenceSum + excluded.confidenceSum,
    timedMinutes = timedMinutes + excluded.timedMinutes,
    timedCatchCount = timedCatchCount + excluded.timedCatchCount,
    lastSessionAt = max(coalesce(lastSessionAt, excluded.lastSessionAt), excluded.lastSessionAt);`;

const SUBTRACT_OLD_SESSION_FROM_TOTALS = `
  UPDATE rigSummaries SET
    sessionCount = sessionCount - 1,
    catchCount = catchCount - OLD.catches,
    biteCount = biteCount - OLD.bites,
    missCount = missCount - OLD.misses,
    confidenceSum = confidenceSum - OLD.confidence,
    timedMinutes = timedMinutes - coalesce(OLD.durationMinutes, 0),
    timedCatchCount = timedCatchCount - iif(OLD.durationMinutes IS NULL, 0, OLD.catches),
    lastSessionAt = iif(
      OLD.startedAt < lastSessionAt,
      lastSessionAt,
      (SELECT max(startedAt) FROM sessions WHERE rigId = OLD.rigId AND deletedAt IS NULL)
    )
  WHERE rigId = OLD.rigId AND OLD.deletedAt IS NULL;`;

export const NOTEBOOK_SCHEMA_SQL = `
CREATE TABLE rigs (
  ${RECORD_COLUMNS},
  ${defineContentColumn('parentRigId', 'TEXT')},
  content TEXT NOT NULL
);
${createRecordIndexes('rigs')}
CREATE INDEX rigsByParent ON rigs (parentRigId) WHERE parentRigId IS NOT NULL;

CREATE TABLE sessions (
  ${RECORD_COLUMNS},
  ${defineContentColumn('rigId', 'TEXT')},
  ${defineContentColumn('startedAt', 'INTEGER')},
  localTime INTEGER AS (startedAt + (content ->> '$.utcOffsetMinutes') * 60000) STORED,
  ${defineContentColumn('durationMinutes', 'INTEGER')},
  ${defineContentColumn('catches', 'INTEGER')},
  ${defineContentColumn('bites', 'INTEGER')},
  ${defineContentColumn('misses', 'INTEGER')},
  ${defineContentColumn('confidence', 'INTEGER')},
  ${defineContentColumn('clarity', 'TEXT', 'conditions.clarity')},
  ${defineContentColumn('wind', 'TEXT', 'conditions.wind')},
  ${defineContentColumn('depthM', 'REAL', 'conditions.depthM')},
  ${defineContentColumn('timeOfDay', 'TEXT', 'conditions.timeOfDay')},
  content TEXT NOT NULL
);
${createRecordIndexes('sessions')}
CREATE INDEX sessionsByRig ON sessions (rigId, deletedAt, localTime);
CREATE INDEX sessionsByTime ON sessions (localTime, rigId, catches) WHERE deletedAt IS NULL;

CREATE TABLE photos (
  ${RECORD_COLUMNS},
  syncState TEXT NOT NULL DEFAULT 'local',
  ${defineContentColumn('rigId', 'TEXT')},
  ${defineContentColumn('contentHash', 'TEXT')},
  ${defineContentColumn('position', 'INTEGER')},
  content TEXT NOT NULL
);
${createRecordIndexes('photos')}
CREATE INDEX photosByRig ON photos (rigId, deletedAt, position);
CREATE INDEX photosByHash ON photos (contentHash);
CREATE INDEX photosUnsynced ON photos (syncState) WHERE syncState <> 'synced';

CREATE TABLE rigSummaries (
  rigId TEXT PRIMARY KEY NOT NULL,
  isLive INTEGER NOT NULL DEFAULT 0,
  nameSortKey TEXT,
  speciesKey TEXT,
  style TEXT,
  createdAt INTEGER,
  sessionCount INTEGER NOT NULL DEFAULT 0,
  catchCount INTEGER NOT NULL DEFAULT 0,
  biteCount INTEGER NOT NULL DEFAULT 0,
  missCount INTEGER NOT NULL DEFAULT 0,
  confidenceSum INTEGER NOT NULL DEFAULT 0,
  timedMinutes INTEGER NOT NULL DEFAULT 0,
  timedCatchCount INTEGER NOT NULL DEFAULT 0,
  lastSessionAt INTEGER
) WITHOUT ROWID;
CREATE INDEX rigSummariesByLastUse ON rigSummaries (max(createdAt, coalesce(lastSessionAt, createdAt))) WHERE isLive;
CREATE INDEX rigSummariesByName ON rigSummaries (nameSortKey) WHERE isLive;
CREATE INDEX rigSummariesByCreation ON rigSummaries (createdAt) WHERE isLive;

CREATE TABLE rigSearchTexts (
  rigId TEXT PRIMARY KEY NOT NULL,
  searchText TEXT NOT NULL
);

CREATE TABLE rigTerms (
  kind TEXT NOT NULL,
  key TEXT NOT NULL,
  rigId TEXT NOT NULL,
  label TEXT NOT NULL,
  PRIMARY KEY (kind, key, rigId)
) WITHOUT ROWID;
CREATE INDEX rigTermsByRig ON rigTerms (rigId, kind);

CREATE TRIGGER sessionInserted AFTER INSERT ON sessions BEGIN
  ${ADD_NEW_SESSION_TO_TOTALS}
END;
CREATE TRIGGER sessionUpdated AFTER UPDATE OF content, deletedAt ON sessions BEGIN
  ${SUBTRACT_OLD_SESSION_FROM_TOTALS}
  ${ADD_NEW_SESSION_TO_TOTALS}
END;
CREATE TRIGGER sessionDeleted AFTER DELETE ON sessions BEGIN
  ${SUBTRACT_OLD_SESSION_FROM_TOTALS}
END;
CREATE TRIGGER rigDeleted AFTER DELETE ON rigs BEGIN
  UPDATE rigSummaries SET isLive = 0, nameSortKey = NULL, speciesKey = NULL WHERE rigId = OLD.id;
  DELETE FROM rigSummaries WHERE rigId = OLD.id AND sessionCount = 0;
  DELETE FROM rigSearchTexts WHERE rigId = OLD.id;
  DELETE FROM rigTerms WHERE rigId = OLD.id;
END;

CREATE TABLE drafts (
  key TEXT PRIMARY KEY NOT NULL,
  savedAt INTEGER NOT NULL,
  content TEXT NOT NULL
);

CREATE TABLE draftPhotos (
  draftKey TEXT NOT NULL,
  contentHash TEXT NOT NULL,
  PRIMARY KEY (draftKey, contentHash)
) WITHOUT ROWID;

CREATE TABLE syncMetadata (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
) WITHOUT ROWID;
`;
