/**
 * Entry n takes a database from schema version n to n + 1, in one transaction.
 * What a released entry gives never changes: append a new one. It must fit on
 * a full disk, so it rewrites no image's row: rowUpgrades.ts does that.
 */
export const MIGRATIONS: string[][] = [
  [
    // `revision` orders projects by their last change, whatever the clock did.
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY,
      revision INTEGER NOT NULL UNIQUE,
      status TEXT NOT NULL,
      name TEXT NOT NULL,
      customerName TEXT NOT NULL,
      customerContact TEXT NOT NULL,
      siteName TEXT NOT NULL,
      siteAddress TEXT NOT NULL,
      deviceName TEXT NOT NULL,
      deviceType TEXT NOT NULL,
      deviceId TEXT NOT NULL,
      inspectionType TEXT NOT NULL,
      inspectionDate TEXT NOT NULL,
      inspectorName TEXT NOT NULL,
      weather TEXT NOT NULL,
      wind TEXT NOT NULL,
      ambient TEXT NOT NULL,
      defaultRadiometryJson TEXT NOT NULL,
      tagsJson TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    // `sequence` is the capture order, for the same reason.
    `CREATE TABLE images (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      folder TEXT NOT NULL,
      capturedAt TEXT NOT NULL,
      mode TEXT NOT NULL,
      palette TEXT NOT NULL,
      scaleMode TEXT NOT NULL,
      scaleLowC REAL NOT NULL,
      scaleHighC REAL NOT NULL,
      minC REAL,
      maxC REAL,
      avgC REAL,
      spotC REAL,
      rangeStatesJson TEXT NOT NULL,
      outOfRangeJson TEXT NOT NULL,
      approximateJson TEXT NOT NULL,
      rangeLowC REAL NOT NULL,
      rangeHighC REAL NOT NULL,
      spotX REAL NOT NULL,
      spotY REAL NOT NULL,
      minX REAL NOT NULL,
      minY REAL NOT NULL,
      maxX REAL NOT NULL,
      maxY REAL NOT NULL,
      gridWidth INTEGER NOT NULL,
      gridHeight INTEGER NOT NULL,
      emissivity REAL NOT NULL,
      reflectedC REAL NOT NULL,
      distanceM REAL NOT NULL,
      airC REAL NOT NULL,
      humidityPct REAL NOT NULL,
      cameraModel TEXT NOT NULL,
      cameraSerial TEXT NOT NULL,
      nucAtCapture TEXT,
      lat REAL,
      lon REAL,
      gpsAccuracyM REAL,
      notes TEXT NOT NULL,
      tagsJson TEXT NOT NULL,
      radiometricPath TEXT NOT NULL,
      thermalPngPath TEXT NOT NULL,
      visualJpgPath TEXT
    ) STRICT`,
    'CREATE INDEX imagesByProject ON images (projectId)',
    `CREATE TABLE imageFiles (
      imageId TEXT NOT NULL REFERENCES images (id) ON DELETE CASCADE,
      path TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL,
      crc32 INTEGER NOT NULL,
      PRIMARY KEY (imageId, path)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE exports (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      folder TEXT NOT NULL,
      filePath TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX exportsByProject ON exports (projectId)',
    `CREATE TABLE exportedImages (
      imageId TEXT NOT NULL REFERENCES images (id) ON DELETE CASCADE,
      exportId TEXT NOT NULL REFERENCES exports (id) ON DELETE CASCADE,
      PRIMARY KEY (imageId, exportId)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX exportedImagesByExport ON exportedImages (exportId)',
    // Folders that no row owns. The triggers hand a folder over to its row and
    // back within the row's own transaction, so it is always in one place.
    'CREATE TABLE leftovers (folder TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
    `CREATE TRIGGER imageAdded AFTER INSERT ON images
      BEGIN DELETE FROM leftovers WHERE folder = NEW.folder; END`,
    `CREATE TRIGGER imageRemoved AFTER DELETE ON images
      BEGIN INSERT INTO leftovers VALUES (OLD.folder); END`,
    `CREATE TRIGGER exportAdded AFTER INSERT ON exports
      BEGIN DELETE FROM leftovers WHERE folder = NEW.folder; END`,
    `CREATE TRIGGER exportRemoved AFTER DELETE ON exports
      BEGIN INSERT INTO leftovers VALUES (OLD.folder); END`,
  ],
  [
    'ALTER TABLE projects ADD liveRadiometryJson TEXT',
    'ALTER TABLE projects ADD lastImageNumber INTEGER NOT NULL DEFAULT 0',
    `UPDATE projects SET lastImageNumber =
      (SELECT count(*) FROM images WHERE projectId = projects.id)`,

    'ALTER TABLE images ADD number INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE images ADD referenceX REAL',
    'ALTER TABLE images ADD referenceY REAL',
    'ALTER TABLE images ADD referenceC REAL',
    "ALTER TABLE images ADD scaleStopsCJson TEXT NOT NULL DEFAULT '[]'",
    'ALTER TABLE images ADD quarterTurns INTEGER NOT NULL DEFAULT 0',
    `ALTER TABLE images ADD gridNotesJson TEXT NOT NULL
      DEFAULT '{"fileTurns":0,"coldFraction":0,"overflowedFraction":0}'`,
    'ALTER TABLE images ADD adjustedAt TEXT',
    'ALTER TABLE images ADD asCapturedJson TEXT',
    'ALTER TABLE images ADD adjustedFolder TEXT',
    `CREATE TRIGGER imageAdjusted AFTER UPDATE OF adjustedFolder ON images BEGIN
      INSERT INTO leftovers
        SELECT OLD.adjustedFolder WHERE OLD.adjustedFolder IS NOT NULL;
      DELETE FROM leftovers WHERE folder = NEW.adjustedFolder;
    END`,

    'ALTER TABLE exports ADD imageCount INTEGER',
    'ALTER TABLE exports ADD fingerprint TEXT',
    'DROP TABLE exportedImages',
  ],
  [
    "ALTER TABLE projects ADD conclusion TEXT NOT NULL DEFAULT ''",

    'ALTER TABLE images ADD spotBoxJson TEXT',
    'ALTER TABLE images ADD referenceBoxJson TEXT',
    'ALTER TABLE images ADD rowCheck TEXT',
  ],
];
