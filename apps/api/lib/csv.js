import Papa from 'papaparse';

// The default pattern misses a formula that goes on past a line break.
const FORMULA = /^[=+\-@\t\r]/;

/** Answers with a spreadsheet in which golfers' text stays text. The BOM tells Excel it's UTF-8. */
export default function sendCsv(res, filename, { fields, data }) {
  res.attachment(filename).send(`\ufeff${Papa.unparse({ fields, data }, { escapeFormulae: FORMULA })}`);
}
