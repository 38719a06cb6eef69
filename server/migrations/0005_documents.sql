-- Up Migration

CREATE TYPE document_category AS ENUM ('statement', 'advice', 'tax', 'report', 'other');

-- file_key is the SHA-256 of content, so a report that goes to every client is stored once.
CREATE TABLE document_files (
  file_key text COLLATE "C" PRIMARY KEY CHECK (file_key ~ '^[0-9a-f]{64}$'),
  content bytea NOT NULL
);

-- A PDF is already compressed, and substring() reads only the requested range of an uncompressed value.
ALTER TABLE document_files ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  portfolio_id uuid REFERENCES portfolios,
  category document_category NOT NULL,
  title text NOT NULL CHECK (title <> ''),
  issue_date date NOT NULL,
  tax_year text CHECK (tax_year ~ '^\d{4}/\d{2}$'),
  file_key text COLLATE "C" NOT NULL REFERENCES document_files,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  published_at timestamptz NOT NULL,
  published_by text NOT NULL,
  first_downloaded_at timestamptz,
  read_at timestamptz,
  withdrawn_at timestamptz,
  withdrawn_by text,
  CHECK ((withdrawn_at IS NULL) = (withdrawn_by IS NULL))
);
CREATE UNIQUE INDEX documents_published_file_key ON documents (user_id, file_key) WHERE withdrawn_at IS NULL;
CREATE INDEX documents_user_id_idx ON documents (user_id, file_key);
CREATE INDEX documents_published_at_idx ON documents (published_at, id);
