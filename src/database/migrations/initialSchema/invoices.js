export const INVOICES_SCHEMA = `
CREATE TABLE invoices (
  id TEXT PRIMARY KEY
) STRICT;
`;
