import { serializeCsv, unescapeFormula } from "./csv";

const serializeCell = (cell) => serializeCsv([[cell]]).slice(1, -2);

describe("serializeCsv", () => {
  test("writes a byte order mark and CRLF line endings", () => {
    expect(serializeCsv([["name"], ["Sod"]])).toBe("\uFEFFname\r\nSod\r\n");
  });

  test("quotes a cell with a delimiter or a quotation mark", () => {
    expect(serializeCell('Drip line, 1/2"')).toBe('"Drip line, 1/2"""');
  });

  test.each(["=SUM(A1)", "+1 call", "-2+3", "@crew", "=1\n2"])("escapes the formula %j", (cell) => {
    expect(serializeCell(cell)).toBe(`"'${cell}"`);
  });

  test("leaves a negative amount numeric", () => {
    expect(serializeCell("-50.00")).toBe("-50.00");
  });
});

describe("unescapeFormula", () => {
  test("removes one apostrophe before a formula", () => {
    expect(unescapeFormula("''=A1")).toBe("'=A1");
  });

  test("keeps an apostrophe before ordinary text", () => {
    expect(unescapeFormula("'Bloodgood' maple")).toBe("'Bloodgood' maple");
  });
});
