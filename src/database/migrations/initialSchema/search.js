const CUSTOMER_TEXT = "(SELECT searchText FROM customers WHERE id = customerId)";

/**
 * Returns the schema of `<tableName>Search`, a trigram index whose rowid is `keyColumn`, and of `<tableName>Trigrams`,
 * which lists its entries. Triggers keep it equal to each row's `searchText`, with its customer's if `includesCustomer`.
 */
function buildSearchSchema(tableName, keyColumn, { includesCustomer = false } = {}) {
  const indexName = `${tableName}Search`;
  // With two trailing spaces, each of the last two characters also begins a trigram.
  const text = `searchText ${includesCustomer ? `|| ' ' || ${CUSTOMER_TEXT}` : ""} || '  '`;
  const buildInsert = (condition) =>
    `INSERT INTO ${indexName} (rowid, text) SELECT ${keyColumn}, ${text} FROM ${tableName} WHERE ${condition}`;
  const buildReplace = (condition) =>
    `DELETE FROM ${indexName} WHERE rowid IN (SELECT ${keyColumn} FROM ${tableName} WHERE ${condition});
     ${buildInsert(condition)}`;
  const customerTrigger = `
CREATE TRIGGER ${indexName}CustomerUpdate AFTER UPDATE OF searchText ON customers WHEN NEW.searchText <> OLD.searchText
BEGIN ${buildReplace("customerId = NEW.id")}; END;`;

  return `
CREATE VIRTUAL TABLE ${indexName}
  USING fts5 (text, tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0);
-- A lookup reads a whole page in each segment, so pages are kept small and segments few.
INSERT INTO ${indexName} (${indexName}, rank) VALUES ('pgsz', 250), ('crisismerge', 2);
CREATE VIRTUAL TABLE ${tableName}Trigrams USING fts5vocab (${indexName}, instance);

CREATE TRIGGER ${indexName}Insert AFTER INSERT ON ${tableName}
BEGIN ${buildInsert("id = NEW.id")}; END;
CREATE TRIGGER ${indexName}Update AFTER UPDATE OF searchText ON ${tableName} WHEN NEW.searchText <> OLD.searchText
BEGIN ${buildReplace("id = NEW.id")}; END;
CREATE TRIGGER ${indexName}Delete AFTER DELETE ON ${tableName}
BEGIN DELETE FROM ${indexName} WHERE rowid = OLD.${keyColumn}; END;
${includesCustomer ? customerTrigger : ""}`;
}

export const SEARCH_SCHEMA = [
  buildSearchSchema("customers", "sequenceNumber"),
  buildSearchSchema("libraryItems", "sequenceNumber"),
  buildSearchSchema("contracts", "sequenceNumber"),
  buildSearchSchema("estimates", "quoteNumber", { includesCustomer: true }),
  buildSearchSchema("invoices", "invoiceNumber", { includesCustomer: true }),
].join("\n");
