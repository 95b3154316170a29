export default `
CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  displayName TEXT NOT NULL,
  username TEXT NOT NULL,
  imapHost TEXT NOT NULL,
  imapPort INTEGER NOT NULL,
  imapSecurity TEXT NOT NULL,
  smtpHost TEXT,
  smtpPort INTEGER,
  smtpSecurity TEXT,
  trustedCertificates TEXT NOT NULL,
  canSend INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'ok',
  error TEXT,
  lastSyncAt INTEGER,
  createdAt INTEGER NOT NULL
);

CREATE TABLE identities (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name TEXT NOT NULL,
  email TEXT NOT NULL,
  signature TEXT NOT NULL DEFAULT '',
  isDefault INTEGER NOT NULL,
  smtpMode TEXT NOT NULL DEFAULT 'account',
  smtpHost TEXT,
  smtpPort INTEGER,
  smtpSecurity TEXT,
  smtpUser TEXT,
  trustedCertificates TEXT NOT NULL DEFAULT '[]'
);

-- A folder without a path is an Archive or Trash that the server has yet to create.
-- backlog and touched are UID ranges that the next sync asks about whether or not they changed:
-- headers not fetched yet, and mail that this device changed.
CREATE TABLE folders (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  path TEXT,
  name TEXT NOT NULL,
  role TEXT NOT NULL,
  holdsAll INTEGER NOT NULL DEFAULT 0,
  uidValidity INTEGER,
  state TEXT NOT NULL DEFAULT '',
  backlogFirst INTEGER,
  backlogLast INTEGER,
  touchedFirst INTEGER,
  touchedLast INTEGER,
  UNIQUE (accountId, path)
);

-- One copy of a message on the server. read and starred are the server's word, the want columns are
-- queued changes (wantFolderId 0 is deletion for good), and movedTo is a move that the server has confirmed.
CREATE TABLE copies (
  folderId INTEGER NOT NULL,
  uid INTEGER NOT NULL,
  messageId INTEGER NOT NULL,
  read INTEGER NOT NULL,
  starred INTEGER NOT NULL,
  wantRead INTEGER,
  wantStarred INTEGER,
  wantFolderId INTEGER,
  movedTo INTEGER,
  PRIMARY KEY (folderId, uid)
) WITHOUT ROWID;
CREATE INDEX copiesByMessage ON copies (messageId);
CREATE INDEX copiesInFlux ON copies (folderId, uid)
  WHERE coalesce(wantRead, wantStarred, wantFolderId, movedTo) IS NOT NULL;

-- A set of folders. Each message shows in exactly one, so counts add up without counting a copy twice.
CREATE TABLE placements (
  id INTEGER PRIMARY KEY,
  folderIds TEXT NOT NULL UNIQUE
);

-- The columns from position on follow from the message's copies. snippet is null until the details are in.
CREATE TABLE messages (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  accountId TEXT NOT NULL,
  identityHash INTEGER NOT NULL,
  conversationId INTEGER NOT NULL,
  date INTEGER NOT NULL,
  subject TEXT NOT NULL,
  envelope TEXT NOT NULL,
  snippet TEXT,
  position INTEGER NOT NULL,
  placementId INTEGER NOT NULL,
  marks INTEGER NOT NULL,
  direction TEXT NOT NULL,
  sourceFolderId INTEGER NOT NULL,
  sourceUid INTEGER NOT NULL,
  needsDetails INTEGER NOT NULL DEFAULT 1
);
CREATE INDEX messagesByIdentity ON messages (identityHash);
CREATE INDEX messagesByConversation ON messages (conversationId, placementId, marks);
CREATE INDEX messagesNeedingDetails ON messages (sourceFolderId, sourceUid) WHERE needsDetails;

CREATE TABLE bodies (
  messageId INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  body TEXT NOT NULL
);

CREATE TABLE attachments (
  messageId INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
  ordinal INTEGER NOT NULL,
  partId TEXT NOT NULL,
  fileName TEXT NOT NULL,
  mimeType TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  PRIMARY KEY (messageId, ordinal)
) WITHOUT ROWID;

CREATE TABLE threadKeys (
  key INTEGER NOT NULL,
  date INTEGER NOT NULL,
  messageId INTEGER NOT NULL,
  kind INTEGER NOT NULL,
  PRIMARY KEY (key, date, messageId)
) WITHOUT ROWID;

-- Messages whose copies, people or folders changed and that have yet to be regrouped.
CREATE TABLE staleMessages (
  messageId INTEGER PRIMARY KEY,
  accountId TEXT NOT NULL
);

-- One row an address. contactName is null outside the address book, and mergedInto names the contact's first address.
CREATE TABLE people (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  email TEXT NOT NULL UNIQUE,
  contactName TEXT,
  mergedInto INTEGER
);
CREATE INDEX peopleInAddressBook ON people (mergedInto) WHERE contactName IS NOT NULL;

-- A person's part in a message, kept in time order so that search is one scan that can stop early.
CREATE TABLE links (
  position INTEGER NOT NULL,
  messageId INTEGER NOT NULL,
  personId INTEGER NOT NULL,
  placementId INTEGER NOT NULL,
  marks INTEGER NOT NULL,
  name TEXT NOT NULL,
  searchText TEXT,
  PRIMARY KEY (position, messageId, personId)
) WITHOUT ROWID;
CREATE INDEX linksByPerson ON links (personId, placementId, marks, position, messageId);

-- Links summed up, with the latest of each kind. People reads these, so its cost does not grow with the mailbox.
CREATE TABLE tallies (
  personId INTEGER NOT NULL,
  placementId INTEGER NOT NULL,
  marks INTEGER NOT NULL,
  count INTEGER NOT NULL,
  position INTEGER NOT NULL,
  messageId INTEGER NOT NULL,
  PRIMARY KEY (personId, placementId, marks)
) WITHOUT ROWID;
CREATE INDEX talliesByTime ON tallies (placementId, marks, position, personId);

CREATE TRIGGER linkAdded AFTER INSERT ON links BEGIN
  INSERT INTO tallies VALUES (NEW.personId, NEW.placementId, NEW.marks, 1, NEW.position, NEW.messageId)
    ON CONFLICT DO UPDATE SET count = count + 1;
  UPDATE tallies SET position = NEW.position, messageId = NEW.messageId
    WHERE personId = NEW.personId AND placementId = NEW.placementId AND marks = NEW.marks
      AND (position, messageId) < (NEW.position, NEW.messageId);
END;

CREATE TRIGGER linkRemoved AFTER DELETE ON links BEGIN
  DELETE FROM tallies
    WHERE personId = OLD.personId AND placementId = OLD.placementId AND marks = OLD.marks AND count = 1;
  UPDATE tallies SET count = count - 1
    WHERE personId = OLD.personId AND placementId = OLD.placementId AND marks = OLD.marks;
  UPDATE tallies SET (position, messageId) = (
      SELECT position, messageId FROM links
      WHERE personId = OLD.personId AND placementId = OLD.placementId AND marks = OLD.marks
      ORDER BY position DESC, messageId DESC LIMIT 1)
    WHERE personId = OLD.personId AND placementId = OLD.placementId AND marks = OLD.marks
      AND messageId = OLD.messageId;
END;

-- sendId is the id that the backend remembers. It outlives edits, which raise revision.
CREATE TABLE outbox (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  draft TEXT NOT NULL,
  state TEXT NOT NULL,
  sendId TEXT NOT NULL,
  revision INTEGER NOT NULL,
  attempts INTEGER NOT NULL,
  dueAt INTEGER NOT NULL,
  error TEXT,
  refused TEXT NOT NULL,
  filed INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
`;
