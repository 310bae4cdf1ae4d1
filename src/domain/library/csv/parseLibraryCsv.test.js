import { readFileSync } from "node:fs";
import { join } from "node:path";

import { parseLibraryCsv } from "./parseLibraryCsv";

const HEADER = "section,name,unit,price";

const parseText = (text) => parseLibraryCsv(new TextEncoder().encode(text));
const parseLines = (...lines) => parseText(lines.join("\n"));
const parsePrice = (cell) => parseLines(HEADER, `Lawn,Sod,sq ft,"${cell}"`);

function parseCase(fileName) {
  const { rows, errors } = parseLibraryCsv(readFileSync(join(__dirname, "cases", fileName)));
  return { rows: rows.map(({ lineNumber, ...row }) => row), errors };
}

function expectFileError(result, messagePattern) {
  expect(result).toEqual({ rows: [], errors: [{ lineNumber: null, message: expect.stringMatching(messagePattern) }] });
}

describe("one price list saved in different ways", () => {
  test("reads the clean file", () => {
    expect(parseCase("clean.csv")).toMatchObject({
      rows: [
        { id: "item-1", section: "irrigation", name: 'Drip line, 1/2"', unit: "ft", priceCents: 85 },
        { id: "item-2", pricingMode: "potSize", potSize: "#25", priceCents: 125_000 },
        { id: "item-3", trade: "lawnCare", pricingMode: "hour", priceCents: null, costClass: "labor" },
      ],
      errors: [],
    });
  });

  test.each(["excel.csv", "semicolons.csv"])("%s gives the same rows", (fileName) => {
    expect(parseCase(fileName)).toEqual(parseCase("clean.csv"));
  });

  test.each([
    ["tabs", "section\tname\tunit\tprice\nLawn\tSod\tsq ft\t0.85"],
    ["carriage returns", `${HEADER}\rLawn,Sod,sq ft,0.85\r`],
    ["mixed line endings", `${HEADER}\r\nLawn,Sod,sq ft,0.85\n\r\n`],
    ["reordered and extra columns", "Price,Supplier,NAME,unit,Section\n0.85,Acme,Sod,sq ft,lawn"],
    ["other headers", "Category,Item,UOM,Unit price ($)\nLawn,Sod,sq ft,0.85"],
    ["a delimiter directive", "sep=;\nsection;name;unit;price\nLawn;Sod;sq ft;0,85"],
    ["another spelling of the unit", `${HEADER}\nLawn,Sod,Sq. Ft.,0.85`],
    ["a space before each quoted cell", `"section", "name", "unit", "price"\n"Lawn", "Sod", "sq ft", "0,85"`],
    ["spaces around cells", "section , name , unit , price\n Lawn , Sod , sq ft , 0.85 "],
  ])("reads a file with %s", (form, text) => {
    expect(parseText(text)).toMatchObject({
      rows: [{ section: "lawn", name: "Sod", unit: "sq ft", priceCents: 85 }],
      errors: [],
    });
  });

  test("prefers the name column to a description column", () => {
    expect(parseLines("description,name,price", "Fescue blend,Sod,1").rows[0].name).toBe("Sod");
  });
});

describe("prices", () => {
  test.each([
    ["$1,250.00", 125_000],
    ["1,250", 125_000],
    ["12,50", 1250],
    ["1.250,00", 125_000],
    ["1.25000E+03", 125_000],
    ["４８．００", 4800],
    ["0", 0],
  ])("reads %s as %i cents", (cell, expectedCents) => {
    expect(parsePrice(cell).rows[0].priceCents).toBe(expectedCents);
  });

  test.each([
    ["1.250", /two ways/],
    ["call us", /not an amount/],
    ["0.125", /not an amount/],
    ["-5", /below zero/],
    ["100000000.01", /above the limit/],
  ])("lists %s as a bad row", (cell, messagePattern) => {
    expect(parsePrice(cell).errors).toEqual([{ lineNumber: 2, message: expect.stringMatching(messagePattern) }]);
  });

  test("does not read 1,250 as thousands in a file with decimal commas", () => {
    const { errors } = parseLines("name;price", "Sod;0,85", "Seed;1,250");
    expect(errors).toEqual([{ lineNumber: 3, message: expect.stringMatching(/two ways/) }]);
  });
});

describe("bad rows", () => {
  test("counts title rows, blank rows and line breaks in cells toward the line number", () => {
    const { errors } = parseLines("Prices", "", HEADER, 'Lawn,"Sod', 'rolls",each,5', "", "Lawn,,each,5");
    expect(errors).toEqual([{ lineNumber: 7, message: "The name is blank." }]);
  });

  test("keeps the rows around a bad one", () => {
    const { rows } = parseLines(HEADER, "Lawn,Sod,each,1", "Roof,Tile,each,2", "Lawn,Seed,lb,3");
    expect(rows.map((row) => row.name)).toEqual(["Sod", "Seed"]);
  });

  test("refuses a price split by an unquoted comma", () => {
    expect(parseLines(HEADER, "Lawn,Sod,each,1,250.00").errors[0].message).toMatch(/more cells/);
  });

  test("names the lines lost to an unclosed quotation mark", () => {
    expect(parseLines(HEADER, 'Lawn,"Sod,each,1', "Lawn,Seed,lb,3").errors[0].message).toMatch(/down to line 3/);
  });
});

describe("faults of the whole file", () => {
  test.each(["latin1", "utf16le"])("explains how to save a %s file as UTF-8", (encoding) => {
    expectFileError(parseLibraryCsv(Buffer.from(`${HEADER}\nLawn,Césped,m²,1`, encoding)), /CSV UTF-8/);
  });

  test.each([
    ["an empty file", "", /empty/],
    ["a file with no header", "Dear customer,\nThank you.", /does not look like a price list/],
    ["a header with no price", "section,name\nLawn,Sod", /no “price” column/],
    ["a repeated column", "name,price,Price\nSod,1,2", /More than one column/],
    ["a header with no rows", HEADER, /no rows/],
    ["more than 50,000 rows", `name,price\n${"a,1\n".repeat(50_001)}`, /50,000 rows/],
    ["more than 10 MB", "a".repeat(10 * 1024 * 1024 + 1), /10 MB/],
  ])("names the cause for %s", (fault, text, messagePattern) => {
    expectFileError(parseText(text), messagePattern);
  });
});

test.each([
  ["notes", "$1,250.00"],
  ["notes", "1,250.00,"],
  ["cost", "$1,250"],
])("an unquoted price with a thousands comma before a %s column is not misread: %s", (column, cells) => {
  expect(parseLines(`${HEADER},${column}`, `Planting,Red maple,each,${cells}`)).toEqual({
    rows: [],
    errors: [{ lineNumber: 2, message: expect.stringContaining("quotation marks") }],
  });
});
